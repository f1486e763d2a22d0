export const settings = {
  server: 'Server',
  language: 'Language',
  theme: 'Appearance',
  themes: { system: 'System', dark: 'Dark', light: 'Light' },
  account: 'Account',
  signOutTitle: 'Sign out of Headrace?',
  signOutMessage:
    'This phone gets no more notifications, and the data saved on it is removed. Stations keep running.',
  editName: 'Change your name',
  notificationsHint: 'What you get, quiet hours and a test',
  about: 'About',
  organization: {
    title: 'Service company',
    operatorHint: 'Who repairs each of your stations',
    joinHint: 'Join with an invitation code',
    joinTitle: 'Join a service company',
    join: 'Join',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This can’t be undone. You are signed out on every phone. Service records remain without your name or contact details.',
    operator: 'Your stations must be deleted first.',
    technician: 'You leave your service company, and work that this phone has not sent is lost.',
    dispatcher: 'You leave your service company. Make sure that another dispatcher takes over.',
    confirm: 'Delete for good',
  },
  credits: {
    title: 'Credits',
    weather: 'Weather data · CC BY 4.0',
    land: 'Land, rivers and lakes · public domain',
    cities: 'City names · CC BY 4.0',
    map: 'Map viewer · BSD 2-Clause',
    icons: 'Icons · CC BY 4.0, SIL OFL 1.1',
    font: 'Typeface · SIL OFL 1.1',
  },
};
