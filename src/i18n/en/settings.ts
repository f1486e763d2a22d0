export const settings = {
  server: 'Server',
  language: 'Language',
  theme: 'Appearance',
  themes: { system: 'System', dark: 'Dark', light: 'Light' },
  account: 'Account',
  signOutTitle: 'Sign out of Headrace?',
  signOutMessage: 'The data saved on this phone is removed. Stations keep running.',
};
