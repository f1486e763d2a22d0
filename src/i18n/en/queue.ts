export const queue = {
  title: 'Outbox',
  view: 'View',
  empty: 'Everything has been sent.',
  summary: {
    offline_one: '{{count}} update will send when you reconnect.',
    offline_other: '{{count}} updates will send when you reconnect.',
    sending_one: 'Sending {{count}} update…',
    sending_other: 'Sending {{count}} updates…',
    refused_one: '{{count}} update wasn’t accepted. It is still on this phone.',
    refused_other: '{{count}} updates weren’t accepted. They are still on this phone.',
    flagged_one: 'An order was cancelled or reassigned. Your update was kept for the dispatcher.',
    flagged_other:
      'An order was cancelled or reassigned. Your {{count}} updates were kept for the dispatcher.',
  },
  cachedOffline_one: '{{count}} update will send when you reconnect. Showing data from {{time}}.',
  cachedOffline_other:
    '{{count}} updates will send when you reconnect. Showing data from {{time}}.',
  states: {
    waiting: 'Waiting',
    sending: 'Sending',
    blocked: 'On hold',
    refused: 'Not accepted',
    flagged: 'Kept',
  },
  flags: {
    cancelled: 'The order was cancelled first. Your dispatcher can see this.',
    reassigned: 'The order was taken off your list first. Your dispatcher can see this.',
  },
  requests: { repair: 'Repair request', diagnosis: 'Diagnosis request' },
  updates: {
    start_trip: 'Trip started',
    arrive: 'Arrived on site',
    add_photo: 'Photo added',
    remove_photo: 'Photo removed',
    note: 'Note',
    complete: 'Order completed',
  },
  photoMissing: 'The photo is no longer on this phone.',
  tooLarge: 'This is larger than the server accepts.',
  omitPhoto: 'Send without that photo',
  discard: 'Discard',
  discardQuestion: 'Discard this? It won’t be sent, and you can’t get it back.',
  discardConfirm: 'Discard for good',
  keep: 'Keep',
  dismissFlagged: 'Got it',
  signOutWarning_one:
    '{{count}} update hasn’t been sent. It stays on this phone and sends when you sign in here again.',
  signOutWarning_other:
    '{{count}} updates haven’t been sent. They stay on this phone and send when you sign in here again.',
};
