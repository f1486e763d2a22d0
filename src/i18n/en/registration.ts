export const registration = {
  title: 'Welcome',
  question: 'How will you use Headrace?',
  permanent: 'You choose once for this account.',
  roles: {
    operator: 'Watch and run your stations.',
    technician: 'Carry out work orders on site.',
    dispatcher: 'Diagnose faults, assign work.',
  },
  displayName: 'Your name',
  organization: 'Service company',
  join: 'Join one',
  create: 'Create one',
  invitationCode: 'Invitation code',
  technicianHint: 'From your dispatcher. You can also add it later.',
  dispatcherHint: 'From a dispatcher of the company, or its administrator.',
  organizationName: 'Company name',
  organizationNameHint: 'Your team and station owners see this name.',
};
