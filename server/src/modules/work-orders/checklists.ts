export const ORDER_TYPES = ['repair', 'patrol', 'inspection'] as const;

export type OrderType = (typeof ORDER_TYPES)[number];

/** The app translates these codes. An order copies its template, so a change affects new orders only. */
export const CHECKLIST_TEMPLATES = {
  repair: [
    'unit_isolated',
    'fault_repaired',
    'bearing_oil',
    'cooling_water',
    'vibration',
    'test_run',
  ],
  patrol: ['trash_rack', 'dam_and_spillway', 'penstock', 'leaks', 'vibration', 'site_security'],
  inspection: [
    'unit_isolated',
    'runner_and_guide_vanes',
    'bearing_oil',
    'cooling_water',
    'generator_insulation',
    'protection_relays',
    'level_sensor',
    'test_run',
  ],
} as const satisfies Record<OrderType, readonly string[]>;

export type ChecklistItemCode = (typeof CHECKLIST_TEMPLATES)[OrderType][number];

export const CHECKLIST_ITEM_CODES = [...new Set(Object.values(CHECKLIST_TEMPLATES).flat())];

/** What a technician can measure on site. Each code ends in its measurement unit. */
export const SITE_READING_CODES = [
  'bearing_temperature_c',
  'winding_temperature_c',
  'vibration_mm_s',
  'oil_pressure_mpa',
  'insulation_resistance_megohm',
  'water_level_m',
  'energy_meter_kwh',
] as const;
