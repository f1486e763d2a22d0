export const temperature = {
  excess: '{{excess}} warmer than usual at this load since {{since}}',
  spokenAlarm: 'Temperature alarm.',
  aboveNormal: {
    title: '{{unit}} is warmer than usual',
    cause:
      'A cooler or filter that is slowly blocking, or a bearing that is wearing. This is an early warning: the unit keeps running.',
    checks:
      'Cooling water flow, strainer and air filters\nBearing oil level and colour\nUnusual noise or vibration',
  },
  sensorFault: {
    title: 'Check the temperature sensor of {{unit}}',
    cause:
      'A broken sensor or a loose wire. Until it works again, overheating of this unit cannot be detected here.',
    checks: 'The sensor’s wiring and terminals\nThe real temperature, with a hand-held thermometer',
  },
  faults: {
    stuck: 'Stuck at {{temperature}} although the load changed',
    impossible: 'It reads {{temperature}}, which is impossible',
  },
  status: {
    title: 'Usual temperature',
    usual: 'Usually {{temperature}} at this load',
    learningTitle: 'Learning the usual temperature',
    learning: '{{hours}} of {{total}} running hours. Then you are warned of slow overheating.',
    relearning: 'Learning it again after a repair or change: {{hours}} of {{total}} running hours',
    aboveNormal: 'Learned from this unit’s earlier readings',
    normal: 'No lasting rise in the last hours',
    unknownLoad: 'Shown while the unit runs at a load it has run at before',
    sensorFault: 'Not watched until the sensor works again',
  },
};
