export const alarmRules = {
  title: 'Alarm rules',
  add: 'Add rule',
  addTitle: 'New rule',
  editTitle: 'Edit rule',
  saved: 'Rule saved',
  deleted: 'Rule deleted',
  empty: {
    title: 'No rules yet',
    message: 'A rule watches one reading and alerts you when it passes your limit.',
  },
  templates: {
    label: 'Start from a template',
    hotUnit: 'Unit running hot',
    lowOutput: 'Output has dropped',
    highLevel: 'Water rising',
    lowCharge: 'Storage running low',
    heavyRain: 'Heavy rain',
  },
  builtIn: {
    title: 'Always on',
    message:
      'You are alerted when the station is offline, a unit has a fault, the water nears or reaches a limit, or the storage is below 10 %.',
  },
  sentence: {
    full: '{{action}} when {{subject}} {{condition}}.',
    actions: {
      info: 'Log an event',
      warning: 'Send a warning',
      critical: 'Raise a critical alarm',
    },
    unitSubjects: {
      temp: 'the temperature of {{unit}}',
      kw: 'the output of {{unit}}',
      kwh: 'the energy from {{unit}} in the last 24 hours',
      flow: 'the water flow of {{unit}}',
    },
    stationSubjects: {
      temp: 'the temperature of any unit',
      kw: 'the station’s total output',
      kwh: 'the station’s energy in the last 24 hours',
      flow: 'the station’s total water flow',
      level: 'the water level',
      soc: 'the storage charge',
      rain_mm: 'the rain in the last hour',
    },
    immediate: {
      gt: 'goes above {{value}}',
      lt: 'falls below {{value}}',
    },
    lasting: {
      gt: 'stays above {{value}} for {{duration}}',
      lt: 'stays below {{value}} for {{duration}}',
    },
    removedUnit: 'a removed unit',
  },
  form: {
    metric: 'Reading',
    unit: 'Applies to',
    anyUnit: 'Any unit',
    wholeStation: 'Station total',
    op: 'Comparison',
    ops: {
      gt: 'Above',
      lt: 'Below',
    },
    threshold: 'Limit',
    duration: 'For at least',
    seconds: 's',
    durationHint: '0 means no delay.',
    level: 'Level',
    levelHints: {
      info: 'Listed only, with no notification.',
      warning: 'Notifies you outside your quiet hours.',
      critical: 'Notifies you at any hour.',
    },
    editNotice:
      'Saving a change clears this rule’s active alarms. They come back if the new rule is met.',
    missing: 'This rule has been deleted',
  },
  delete: {
    button: 'Delete rule',
    title: 'Delete this rule?',
    message: 'Its active alarms are cleared. Past events stay in the list.',
  },
};
