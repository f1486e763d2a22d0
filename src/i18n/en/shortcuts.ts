export const shortcuts = {
  mode: 'Mode',
  schedules: 'Schedules',
  history: 'History',
  alarms: 'Alarms',
  repair: 'Repair',
};
