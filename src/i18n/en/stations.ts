export const stations = {
  title: 'Stations',
  add: 'Add station',
  search: 'Search stations',
  totals: '{{power}} now · {{energy}} today',
  outputNow: 'Output now',
  lastOutput: 'Last known output',
  ofRated: 'of {{rated}}',
  today: 'Today',
  units: 'Running',
  runningUnits: '{{running}} of {{total}}',
  storage: 'Storage',
  level: 'Level',
  spokenLive: 'Output {{power}}. {{energy}} today. {{running}} of {{total}} units running.',
  spokenAlarm: 'Alarm: {{level}}.',
  empty: {
    title: 'Add your first station',
    message: 'Have the gateway’s 12-character serial ready. Headrace finds the units by itself.',
  },
  emptyServed: {
    title: 'No stations to serve yet',
    message: 'A station appears here once its owner enters your company’s service code.',
  },
};
