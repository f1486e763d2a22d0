export const team = {
  title: 'Team',
  settingsHint: 'Staff, invitation codes and the service code',
  sections: { staff: 'Staff', codes: 'Codes' },
  invite: 'Invite someone',
  empty: 'No staff yet',
  you: 'You',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  codes: {
    technician: {
      title: 'Technician invitation',
      hint: 'Technicians join with it and see only their own orders.',
      share: 'Join {{name}} on Headrace as a technician with this invitation code: {{code}}',
      rotation: 'The old code stops working at once. Technicians who have joined stay.',
    },
    dispatcher: {
      title: 'Dispatcher invitation',
      hint: 'Whoever has it can see every station you serve. Share it with care.',
      share: 'Join {{name}} on Headrace as a dispatcher with this invitation code: {{code}}',
      rotation: 'The old code stops working at once. Dispatchers who have joined stay.',
    },
    service: {
      title: 'Service code',
      hint: 'Station owners enter it to choose you as their service company.',
      share: 'To have {{name}} service your station, enter this code in Headrace: {{code}}',
      rotation: 'The old code stops working at once. Stations that you serve stay with you.',
    },
  },
  rotation: {
    action: 'Replace',
    title: 'Replace this code?',
    confirm: 'Replace code',
    done: 'The new code is ready',
  },
  removal: {
    button: 'Remove',
    action: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    technician:
      'They lose access to your stations and orders at once. Their open orders stay on the board for you to reassign. The technician invitation code is replaced, so they can’t rejoin with it.',
    dispatcher:
      'They lose access to the board, your stations and chats at once. The dispatcher invitation code is replaced, so they can’t rejoin with it.',
    confirm: 'Remove from team',
    done: '{{name}} was removed',
  },
};
