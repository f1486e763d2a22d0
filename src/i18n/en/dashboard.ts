export const dashboard = {
  title: 'Station',
  edit: 'Edit station',
  stationOffline: {
    title: 'This station is offline',
    message:
      'These are its last known values. The units may still be running, and you can’t control them until it reconnects.',
  },
  generatedToday: 'Generated today',
  generatedOn: 'Generated on {{date}}',
  level: 'Water level',
  sections: { generation: 'Generation', water: 'Water', waterAndStorage: 'Water and storage' },
  runningUnits: '{{running}} of {{total}} running',
  week: {
    label: 'Generation in the last 7 days',
    incomplete: 'Outlined: some readings are missing',
    firstDay: 'Your daily chart starts tomorrow',
    loadFailed: 'Couldn’t load the last 7 days. Pull down to retry.',
  },
  spokenUnit:
    '{{name}}, {{state}}. Output {{power}}, water flow {{flow}}, temperature {{temperature}}.',
  localControl: 'Local control',
  storage: {
    title: 'Storage',
    idle: 'Idle',
    charging: 'Charging at {{power}}',
    discharging: 'Discharging at {{power}}',
    fault: 'Fault',
    unknown: 'No readings',
    stored: '{{stored}} of {{capacity}}',
  },
  diagram: {
    maximum: 'max {{level}}',
    minimum: 'min {{level}}',
    grid: 'Grid {{power}}',
    gridImport: 'From grid {{power}}',
    spill: 'Spilling {{flow}}',
    spoken:
      'Plant diagram. Reservoir at {{level}}, limits {{minimum}} to {{maximum}}. Water through the units: {{flow}}. Power to the grid: {{power}}.',
  },
};
