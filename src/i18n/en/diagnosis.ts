export const diagnosis = {
  title: 'Remote diagnosis',
  link: {
    title: 'Find the cause',
    subtitle: 'Causes, charts and timeline',
  },
  causesTitle: 'Likely causes',
  confidence: {
    likely: 'Likely',
    possible: 'Possible',
  },
  disclaimer:
    'Worked out from the readings alone. Confirm on site, and isolate the unit before any work.',
  noCause: {
    title: 'The readings point to no cause',
    message: 'Nothing that was measured explains this alarm. It needs a look on site.',
  },
  notAssessed: {
    title: 'No causes are ranked for this kind of event',
    message: 'The readings and events of that time are below.',
  },
  charts: {
    title: 'Before and after',
    span: 'Time span',
    spans: {
      close: 'Close-up',
      day: 'Day',
      week: 'Week',
    },
    resolutions: {
      raw: 'Every reading.',
      '5m': '5-minute averages.',
      hour: 'Hourly averages.',
    },
    hint: 'Drag across a chart to read them all at one moment.',
    alarm: 'Alarm',
    usual: 'Usual at this load',
    sisters: 'Warmest other running unit',
  },
  comparison: {
    title: 'The units at that moment',
    load: '{{load}} load',
    usual: 'usually {{usual}}',
    waterUse: 'Water per kWh: {{change}} vs. earlier days',
    noNormal: 'Still learning',
  },
  timeline: {
    title: 'Commands and events',
    thisAlarm: 'This alarm',
    empty: 'There was no command or other event in this time span.',
    mode: 'Mode set to {{mode}}',
    charge: 'Storage charges at {{power}}',
    discharge: 'Storage discharges at {{power}}',
  },
  causes: {
    temperature_sensor: {
      title: 'Faulty temperature sensor or wiring',
      checks:
        'The real temperature, with a hand-held thermometer\nThe sensor’s cable and terminals',
    },
    gradual_cooling_loss: {
      title: 'This unit’s cooling is slowly getting worse',
      checks:
        'Its cooler, strainer and air filters, for silt or dust\nBearing oil level, colour and age\nNoise or vibration at the bearings',
    },
    sudden_cooling_loss: {
      title: 'This unit has lost cooling or lubrication',
      checks:
        'Its cooling water valve, pump and fan\nOil level and leaks\nReduce the output if it keeps rising',
    },
    unit_cooling: {
      title: 'A cooling or bearing problem of this unit',
      checks: 'Its cooling water flow and strainer\nBearing oil level and colour',
    },
    shared_cooling: {
      title: 'A cooling problem that all units share',
      checks: 'The common cooling water intake, pump and filter\nThe powerhouse’s fans and vents',
    },
    friction: {
      title: 'Friction in a bearing or seal',
      checks: 'Vibration and noise\nShaft alignment and the seal',
    },
    high_load: {
      title: 'A high load',
      checks: 'Whether it cools at a lower output\nWhether another unit can take some load',
    },
    hot_weather: {
      title: 'Hot weather',
      checks: 'The powerhouse’s fans and vents',
    },
    limit_too_low: {
      title: 'The alarm limit is within the usual range',
      checks: 'The maker’s temperature limit, before you change the rule',
    },
    controller_report: {
      title: 'The controller reported a problem',
      checks: 'This message in the controller’s log and manual\nClear its cause before a reset',
    },
    grid_disturbance: {
      title: 'A grid fault or shared protection',
      checks:
        'Grid voltage, and any notice from the grid operator\nThe main breaker and transformer relays',
    },
    overload: {
      title: 'Overload',
      checks: 'The governor’s output limit\nThe overcurrent relay’s record',
    },
    overheating: {
      title: 'Overheating',
      checks: 'Cooling water and bearing oil\nLet it cool before a restart',
    },
    recent_command: {
      title: 'The command just before it',
      checks: 'Guide vanes, governor and breaker, for sticking',
    },
    low_water: {
      title: 'Too little water',
      checks: 'The level at the intake\nWhether the intake is drawing air',
    },
    level_sensor: {
      title: 'Faulty level sensor, or a surge',
      checks: 'The real level on the staff gauge, at once\nDebris or ice at the sensor',
    },
    heavy_rain: {
      title: 'Heavy rain',
      checks: 'That the spillway and gates are clear\nThe rain forecast, and people downstream',
    },
    idle_units: {
      title: 'The units are using little of the water',
      checks: 'Whether more units can run\nThat the spillway and gates are clear',
    },
    inflow_above_capacity: {
      title: 'More inflow than the units can use',
      checks: 'That the spillway and gates are clear\nReleases from dams upstream',
    },
    outflow_above_inflow: {
      title: 'The units use more water than flows in',
      checks:
        'Whether to lower the output or run by water level\nThe headrace, for a blockage or an open gate',
    },
    water_loss: {
      title: 'An open gate or a leak',
      checks: 'Sluice and flushing gates\nThe canal and penstock, for leaks',
    },
    unit_tripped: {
      title: 'A unit is in fault',
      checks: 'That unit’s own alarm\nResume it once the fault is cleared',
    },
    output_command: {
      title: 'A command changed the output',
      checks: 'Whether that command was intended\nSchedules and the generation mode',
    },
    intake_blocked: {
      title: 'A blocked trash rack or intake',
      checks: 'The trash rack, for leaves, wood or ice\nThe inlet valve and guide vanes',
    },
    efficiency_loss: {
      title: 'Lost head, or a worn turbine',
      checks: 'The trash rack and the tailwater level\nThe runner, for debris or wear',
    },
    storage_discharged: {
      title: 'The storage was discharged',
      checks: 'The station’s target and generation mode\nThe storage’s own discharge limit',
    },
    no_surplus: {
      title: 'Too little output to charge it',
      checks: 'Whether more units can run',
    },
    storage_refused: {
      title: 'The storage does not follow commands',
      checks: 'The inverter’s display and breaker\nIts cable to the gateway',
    },
    charge_reading: {
      title: 'A wrong charge reading or a lost battery string',
      checks: 'The battery system’s display\nThe breaker of each string',
    },
    fleet_outage: {
      title: 'A network or server outage',
      checks: 'Wait: the gateway keeps its readings and sends them later',
    },
    link_failure: {
      title: 'Only the connection failed',
      checks: 'The router, antenna and SIM credit',
    },
    unstable_link: {
      title: 'An unreliable connection',
      checks: 'Signal strength and the antenna\nThe router’s power supply',
    },
    site_power_loss: {
      title: 'A power cut at the station',
      checks: 'Grid voltage at the station\nThe gateway’s backup battery',
    },
    storm_damage: {
      title: 'Storm damage to a line or mast',
      checks: 'Call someone on site\nOutage notices from the grid and network operators',
    },
  },
  evidence: {
    above_normal: 'It was at {{tempC}}; at this load it is usually at {{normalTempC}}',
    near_normal: 'It was at {{tempC}}, against the usual {{normalTempC}} at this load',
    warm_duration: 'It had been warmer than usual for {{durationMs}}',
    sister_excess: '{{unitName}} was {{excessC}} from its own usual',
    warmer_than_sister:
      'It was at {{tempC}}; {{unitName}} was at {{sisterTempC}} at a similar or higher load',
    temperature_step:
      'The reading jumped from {{fromC}} to {{toC}} in {{durationMs}}, faster than a machine can',
    impossible_temperature: 'A reading of {{tempC}} is impossible',
    stuck_temperature: 'The reading stayed at {{tempC}} while the load changed',
    water_use: '{{unitName}} used {{changePct}} more water per kWh than on earlier days',
    load: 'It ran at {{loadPct}} of its rated power',
    air_temperature: 'The air averaged {{airTempC}} the day before',
    limit_near_normal: 'The limit is {{limitC}}; at this load it is usually at {{normalTempC}}',
    device_event: 'The controller said: “{{text}}”',
    simultaneous_trips: '{{unitCount}} units tripped within 2 minutes',
    unit_fault: '{{unitName}} had been in fault for {{durationMs}}',
    command: '{{unitName}} got the command “{{action}}” {{durationMs}} before',
    failed_commands: 'Storage commands that failed or timed out in 6 hours: {{commandCount}}',
    level_near_minimum: 'The water was at {{levelM}}; the minimum is {{minimumM}}',
    level_change: 'The water went from {{fromM}} to {{toM}} in {{durationMs}}',
    level_step: 'The reading jumped from {{fromM}} to {{toM}} in {{durationMs}}',
    rain: '{{rainMm}} of rain fell in the 24 hours before',
    station_output: 'The station made {{outputKw}} of {{ratedKw}}',
    flow_drop: 'The flow fell from {{fromM3s}} to {{toM3s}} in {{durationMs}}',
    charge_change: 'The charge fell from {{fromPct}} to {{toPct}} in {{durationMs}}',
    charge_step: 'The reading jumped from {{fromPct}} to {{toPct}} in {{durationMs}}',
    fleet_outage: 'Most other stations went offline at the same time',
    buffered_readings:
      'The gateway kept measuring. Readings from the outage that it sent later: {{readingCount}}',
    previous_outages: 'It went offline {{outageCount}} times in the week before',
    output_collapse:
      'A unit tripped just before contact was lost: the output went from {{fromKw}} to {{toKw}}',
  },
};
