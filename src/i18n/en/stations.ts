export const stations = {
  title: 'Stations',
  add: 'Add station',
  search: 'Search stations',
  totals: '{{power}} now · {{energy}} today',
  outputNow: 'Output now',
  lastOutput: 'Last known output',
  ofRated: 'of {{rated}}',
  today: 'Today',
  units: 'Units',
  runningUnits: '{{running}} of {{total}}',
  storage: 'Storage',
  level: 'Level',
  spokenLive: 'Output {{power}}. {{energy}} today. {{running}} of {{total}} units running.',
  spokenAlarm: 'Alarm: {{level}}.',
  empty: {
    title: 'Add your first station',
    message: 'You need the serial on its gateway’s label. Headrace finds the units for you.',
  },
  emptyServed: {
    title: 'No stations to serve yet',
    message: 'A station appears here once its owner enters your company’s service code.',
  },
};
