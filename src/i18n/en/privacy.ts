export const privacy = {
  title: 'Privacy',
  summaryTitle: 'No tracking',
  summary:
    'Headrace has no analytics or advertising, and reads no advertising or hardware id. The app sends your data only to {{serverUrl}}.',
  sections: {
    server: 'Stored on the server',
    phone: 'Stored on this phone',
    control: 'Your choice',
  },
  topics: {
    account: {
      title: 'Your account',
      text: 'Your name, phone number or e-mail address, role, language, time zone and notification settings.',
    },
    stations: {
      title: 'Stations',
      text: 'Their settings, readings, alarms and commands. The owner and the station’s service company can see them.',
    },
    service: {
      title: 'Repairs and chat',
      text: 'Requests, work orders, notes, messages and photos. Location and camera data are removed from photos.',
    },
    location: {
      title: 'Location',
      text: 'Read only when you use it for a station’s pin or tap Arrive, and never in the background.',
    },
    notifications: {
      title: 'Notifications',
      text: 'Each one for 7 days, and a random id for this installation until you sign out. Sign-in codes and missed alarms pass through the server’s SMS or e-mail provider.',
    },
    cache: {
      title: 'Recent screens',
      text: 'A copy for use without signal, and your sign-in key. Signing out removes both.',
    },
    unsent: {
      title: 'Unsent work',
      text: 'Requests, order updates, messages and photos stay until they are sent, also after you sign out.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'You can delete it in Settings. Service records remain without your name or contact details.',
    },
  },
};
