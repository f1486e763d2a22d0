import { z } from '@hono/zod-openapi';
import { commandSchema } from '../commands/schemas.js';
import { readingsAroundSchema } from '../events/readings-schemas.js';
import { eventSchema } from '../events/schemas.js';

const spanSchema = z.enum(['close', 'day', 'week']).openapi('DiagnosisSpan');

const causeCodeSchema = z.enum([
  'temperature_sensor',
  'gradual_cooling_loss',
  'sudden_cooling_loss',
  'unit_cooling',
  'shared_cooling',
  'friction',
  'high_load',
  'hot_weather',
  'limit_too_low',
  'controller_report',
  'grid_disturbance',
  'overload',
  'overheating',
  'recent_command',
  'low_water',
  'level_sensor',
  'heavy_rain',
  'idle_units',
  'inflow_above_capacity',
  'outflow_above_inflow',
  'water_loss',
  'unit_tripped',
  'output_command',
  'intake_blocked',
  'efficiency_loss',
  'storage_discharged',
  'no_surplus',
  'storage_refused',
  'charge_reading',
  'fleet_outage',
  'link_failure',
  'unstable_link',
  'site_power_loss',
  'storm_damage',
]);

const evidenceSchema = z
  .object({
    code: z.enum([
      'above_normal',
      'near_normal',
      'warm_duration',
      'sister_excess',
      'warmer_than_sister',
      'temperature_step',
      'impossible_temperature',
      'stuck_temperature',
      'water_use',
      'load',
      'air_temperature',
      'limit_near_normal',
      'device_event',
      'simultaneous_trips',
      'unit_fault',
      'command',
      'failed_commands',
      'level_near_minimum',
      'level_change',
      'level_step',
      'rain',
      'station_output',
      'flow_drop',
      'charge_change',
      'charge_step',
      'fleet_outage',
      'buffered_readings',
      'previous_outages',
      'output_collapse',
    ]),
    values: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .describe("A number's name ends in its unit, such as `tempC` or `durationMs`."),
  })
  .openapi('DiagnosisEvidence');

const causeSchema = z
  .object({
    code: causeCodeSchema,
    confidence: z.enum(['likely', 'possible']),
    evidence: z.array(evidenceSchema),
  })
  .openapi('DiagnosisCause');

const unitComparisonSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    loadPct: z.number().nullable(),
    tempC: z.number().nullable(),
    normalTempC: z.number().nullable(),
    waterUseChangePct: z.number().nullable().describe('Water per kWh against earlier days.'),
  })
  .openapi('UnitComparison');

export const diagnosisQuerySchema = z.object({
  span: spanSchema.optional().describe('By default, the span that suits the event.'),
});

export const diagnosisSchema = z
  .object({
    event: eventSchema,
    span: spanSchema,
    resolution: z.enum(['raw', '5m', 'hour']).nullable().describe('Null without readings.'),
    readings: readingsAroundSchema,
    normalTempC: z.array(z.number().nullable()).describe("The event's unit, by `readings.times`."),
    commands: z.array(commandSchema),
    events: z.array(eventSchema).describe('The other events of that time.'),
    units: z.array(unitComparisonSchema).describe('At the time of the event.'),
    assessed: z.boolean().describe('False when no rules exist for this kind of event.'),
    causes: z.array(causeSchema).describe('Most likely first.'),
  })
  .openapi('Diagnosis');

export type Cause = z.infer<typeof causeSchema>;
export type Diagnosis = z.infer<typeof diagnosisSchema>;
export type DiagnosisSpan = z.infer<typeof spanSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type UnitComparison = z.infer<typeof unitComparisonSchema>;
