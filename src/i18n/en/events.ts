export const events = {
  station: 'The station',
  value: '{{value}}, limit {{limit}}',
  valueForDuration: '{{value}} for {{duration}}, limit {{limit}}',
  noDataSince: 'No data since {{time}}',
  noDataYet: 'No data yet',
  clockAhead: '{{duration}} ahead',
  clockBehind: '{{duration}} behind',
  fleetOutageCause:
    'Many stations went offline together, so the fault is probably in the network or at the server, not at your station.',
  metrics: {
    temp: 'Temperature',
    kw: 'Output',
    kwh: 'Energy in 24 h',
    flow: 'Water flow',
    level: 'Water level',
    soc: 'Storage charge',
    rain_mm: 'Hourly rain',
  },
  chart: {
    limit: 'limit {{value}}',
    total: 'Station',
    unitMean: 'Average of the units',
    unitBand: 'Average of the units. Shaded: lowest to highest.',
    event: 'Event',
    measurement: 'Measurement',
    empty: 'No readings were recorded around this time.',
  },
  rule: {
    temp: {
      gt: {
        title: '{{subject}} is running hot',
        cause: 'Too little cooling water, low or old bearing oil, or a long time at full load.',
        checks:
          'Cooling water flow and its filter\nBearing oil level and colour\nUnusual noise or vibration\nLower the output if it keeps rising',
      },
      lt: {
        title: '{{subject}} is cold',
        cause: 'The unit has stood still in cold weather, or its sensor is faulty.',
        checks:
          'Powerhouse heating\nIce in the cooling water pipes\nThe temperature sensor and its cable',
      },
    },
    kw: {
      gt: {
        title: '{{subject}} has high output',
        cause: 'The output is set too high, or a high water level gives more power than usual.',
        checks:
          'The set output and the generation mode\nGenerator temperature\nGuide vane position',
      },
      lt: {
        title: '{{subject}} has low output',
        cause: 'A unit has stopped, the intake is blocked, or there is too little water.',
        checks:
          'Whether a schedule or mode stopped a unit\nLeaves, branches or ice on the trash rack\nThe water level\nThe grid connection',
      },
    },
    kwh: {
      gt: {
        title: '{{subject}} generated more than your limit',
        cause: 'The last 24 hours had plenty of water, or more running time than planned.',
        checks: 'Schedules and the generation mode\nYour export and water permits',
      },
      lt: {
        title: '{{subject}} generated too little',
        cause:
          'In the last 24 hours a unit stood still, the intake was blocked, or water was short.',
        checks:
          'The last day in History\nUnits that wait for Resume\nLeaves, branches or ice on the trash rack',
      },
    },
    flow: {
      gt: {
        title: '{{subject}} has high water flow',
        cause: 'The guide vanes are too far open, or the penstock is leaking.',
        checks:
          'Whether the output rose with the flow\nLeaks along the penstock\nGuide vane position',
      },
      lt: {
        title: '{{subject}} has low water flow',
        cause: 'A unit has stopped, the intake is blocked, or a valve is partly closed.',
        checks:
          'Leaves, branches or ice on the trash rack\nThe intake gate and main valve\nThe water level',
      },
    },
    level: {
      gt: {
        title: 'Water level is high',
        cause: 'More water is flowing in than the units use.',
        checks: 'Whether a stopped unit can be started\nThe spillway and gates\nThe rain forecast',
      },
      lt: {
        title: 'Water level is low',
        cause: 'The units use more water than is flowing in.',
        checks: 'Whether to lower the output\nOpen gates or leaks\nBlockages upstream',
      },
    },
    soc: {
      gt: {
        title: 'Storage charge is high',
        cause: 'The storage has been charging without discharging.',
        checks: 'The generation mode and its target\nBattery temperature',
      },
      lt: {
        title: 'Storage charge is low',
        cause: 'The storage has been covering a shortfall, or it is not charging.',
        checks:
          'Whether the target is above what the water allows\nFaults on the storage inverter\nThe storage breaker',
      },
    },
    rain_mm: {
      gt: {
        title: 'Heavy rain at the station',
        cause: 'The rain gauge passed your limit within one hour. The river may rise quickly.',
        checks:
          'The water level and how fast it is rising\nThe spillway and trash rack\nThe access road before anyone travels',
      },
      lt: {
        title: 'Little rain at the station',
        cause: 'It is dry, or the rain gauge is blocked.',
        checks: 'Leaves or insects in the rain gauge\nThe water level',
      },
    },
  },
  levelNearMaximum: {
    title: 'Water is close to the maximum',
    cause:
      'More water is flowing in than the units use, and the level is within 0.3 m of its maximum.',
    checks: 'Whether a stopped unit can be started\nThe spillway and gates\nThe rain forecast',
  },
  levelAtMaximum: {
    title: 'Water is at the maximum',
    cause: 'A flood, stopped units, or a blocked spillway or intake.',
    checks:
      'Follow your flood plan, and warn people downstream\nThat the spillway and gates are clear\nWhether a stopped unit can be started\nStay off the dam while water runs over it',
  },
  levelAtMinimum: {
    title: 'Water is at the minimum',
    cause:
      'The units have used more water than is flowing in. They can draw in air and be damaged.',
    checks:
      'Stop any unit that is still running\nOpen gates or leaks\nThe level sensor, if the drop was sudden',
  },
  unitFault: {
    title: '{{subject}} has a fault',
    message: 'Its controller reported a fault',
    cause:
      'The unit’s protection tripped, often after a grid disturbance, overcurrent, overspeed or overheating.',
    checks:
      'The fault code on the control panel\nGrid voltage and the breaker\nBearings and cooling water\nReset it on site only once the cause is known',
  },
  stationOffline: {
    title: 'Station is offline',
    cause:
      'The gateway has lost its power or its internet connection. The units may still be running.',
    checks:
      'Power cuts in the area\nThe gateway’s power supply\nThe router, antenna and SIM card credit',
  },
  serverRestored: {
    title: 'The server was restored from a backup',
    message: 'Changes from the {{duration}} before it may be lost',
    cause:
      'Lockouts and settings are back to how they were when the backup was made. No mode or schedule starts a unit until you resume it.',
    checks:
      'Every unit that someone is working on is locked out\nThe generation mode\nSchedules and alarm rules',
  },
  clockError: {
    title: 'The gateway’s clock is wrong',
    cause: 'The gateway lost its time, often after a power cut with an empty clock battery.',
    checks: 'The gateway’s date and time\nIts clock battery',
  },
  lateResult: {
    actions: {
      start: 'Start',
      stop: 'Stop',
      set_output: 'Output change',
      other: 'A command',
    },
    done: {
      title: '{{command}} was carried out late',
      cause: 'The station answered after the command had timed out. It did carry it out.',
      checks: 'That the unit is now doing what you want\nThe station’s internet connection',
    },
    failed: {
      title: '{{command}} was not carried out',
      cause: 'The station answered after the command had timed out, and reported that it failed.',
      checks: 'The unit’s state before you try again\nThe station’s internet connection',
    },
  },
  lowLevelStop: {
    title: 'Units stopped at low water',
    message: 'Stopped by the gateway',
    cause:
      'The connection was down and the water fell to the stop level, so the gateway stopped the units.',
    checks: 'The water level\nThe station’s internet connection',
  },
  deviceUnreachable: {
    title: 'A controller isn’t answering',
    message: 'No readings from it for over a minute',
    cause:
      'The gateway is online, but a controller or meter at the station doesn’t answer it. Its units may still be running.',
    checks: 'The controller’s power supply\nThe network or RS-485 cable to the gateway',
  },
  levelUnknownStop: {
    title: 'Units stopped without a level reading',
    message: 'Stopped by the gateway',
    cause:
      'The connection was down and the level sensor gave no reading for 15 minutes, so the gateway stopped the units.',
    checks: 'The level sensor and its cable\nThe station’s internet connection',
  },
  device: {
    cause: 'The station’s own controller reported this.',
    checks: 'The message on the control panel\nWhat the controller’s manual says about it',
  },
};
