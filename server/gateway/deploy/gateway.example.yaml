# Headrace gateway configuration. docs/gateway-setup.md describes every key.
# Indent with spaces, write decimals with a point, and save as UTF-8.
# The addresses here are examples: take yours from the controller's manual.

server:
  url: https://hydro.example.com
  # Both come from the server's administrator. Keep the secret private.
  serial: ABCD2345EFGH
  secret: REPLACE-WITH-THE-SECRET

# Holds unsent readings, executed command ids and lockouts. Never copy it to another gateway.
dataDirectory: /var/lib/headrace-gateway

# Each Modbus device, under a name of your choice.
devices:
  plc:
    protocol: tcp
    host: 192.168.1.10
    port: 502
    unitId: 1
    # Which register of a 32-bit or 64-bit value comes first: highFirst or lowFirst.
    wordOrder: lowFirst
  battery:
    protocol: rtu
    path: /dev/ttyUSB0
    baudRate: 9600
    parity: even
    stopBits: 1
    unitId: 2
    wordOrder: highFirst

# An address is a table (holding, input, coil or discrete) and a number that counts from 0:
# a manual's 40001 is "holding: 0", and its 30011 is "input: 10".
# A measurement is raw * scale + offset. The default type is uint16.
units:
  # The key ties a unit to its history. Never change it, or give it to another machine.
  - key: u1
    name: Unit 1
    ratedKw: 500
    minKw: 100
    device: plc
    state:
      input: 0
      values: { 0: stopped, 1: starting, 2: running, 3: stopping, 4: fault }
    # The local/remote switch.
    controlMode:
      discrete: 0
      values: { 0: local, 1: remote }
    kw: { input: 2, type: float32 }
    energyKwh: { input: 4, type: uint32, scale: 0.1 }
    flowM3s: { input: 6, scale: 0.01 }
    tempC: { input: 7, type: int16, scale: 0.1 }
    # 0 means no fault. The app shows these texts as written, in any language.
    faultCode:
      input: 1
      texts:
        17: Overspeed trip
        18: Bearing temperature trip
    alarms:
      - { input: 8, bit: 0, code: oil_low, text: Governor oil pressure is low }
    # Pulses: the coil is set to 1, and to 0 again after pulseMs.
    start: { coil: 0, pulseMs: 500 }
    stop: { coil: 1, pulseMs: 500 }
    setpoint: { holding: 0, unit: percent, scale: 0.1 }

  # A simpler controller, with a running contact, a trip contact and one run coil.
  - key: u2
    name: Unit 2
    ratedKw: 320
    device: plc
    state:
      discrete: 1
      values: { 0: stopped, 1: running }
    # This contact opens on a trip.
    trip: { discrete: 2, activeValue: 0 }
    controlMode:
      discrete: 3
      values: { 0: local, 1: remote }
    kw: { input: 9, type: int16 }
    # Levels: the coil stays at 1 while the unit should run.
    start: { coil: 2, value: 1 }
    stop: { coil: 2, value: 0 }
    setpoint: { holding: 2, unit: kw, type: float32 }

# Optional: what belongs to no unit.
station:
  device: plc
  # A reading outside min and max, as from a broken 4-20 mA loop, counts as missing.
  levelM: { input: 10, scale: 0.001, offset: 98, min: 98.5, max: 106 }
  rainTotalMm: { input: 11, type: uint32, scale: 0.1 }
  alarms:
    - { discrete: 4, code: flooding, text: Water in the powerhouse, level: critical }

# Optional. Positive power charges; use a negative scale for a device that counts the other way.
storage:
  capacityKwh: 800
  maxChargeKw: 250
  maxDischargeKw: 250
  device: battery
  state:
    input: 100
    values: { 0: idle, 1: charging, 2: discharging, 3: fault }
  socPct: { input: 101, scale: 0.1 }
  powerKw: { input: 102, type: int16, scale: 0.1 }
  setpoint: { holding: 100, type: int16, scale: 0.1 }
