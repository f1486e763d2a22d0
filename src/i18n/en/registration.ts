export const registration = {
  title: 'Welcome',
  question: 'How will you use Headrace?',
  permanent: 'You choose once for this account.',
  roles: {
    operator: 'Watch your stations and run their units.',
    technician: 'Get work orders and record site visits.',
    dispatcher: 'Diagnose faults and assign technicians.',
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
