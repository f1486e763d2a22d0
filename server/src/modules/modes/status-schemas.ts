import { z } from '@hono/zod-openapi';

const MODE_STATUS_CODES = [
  'holding_target',
  'shortfall',
  'waiting_for_level',
  'following_level',
  'full_output',
  'charging',
  'discharging',
  'curtailing',
  'minimum_run_time',
  'minimum_off_time',
  'no_units',
  'low_level',
  'level_stale',
  'level_lost',
] as const;

export const modeStatusSchema = z
  .object({
    code: z.enum(MODE_STATUS_CODES).openapi('ModeStatusCode'),
    parameters: z
      .object({
        outputKw: z.number().describe('The planned output of all units.'),
        targetKw: z.number(),
        shortfallKw: z.number(),
        storageKw: z.number().describe('The magnitude of the charge or discharge power.'),
        levelM: z.number(),
        thresholdLevelM: z.number().describe('The level at which the units start again.'),
        unitId: z.string(),
        until: z.iso.datetime(),
      })
      .partial(),
  })
  .describe('What an automatic mode is doing, and why.')
  .openapi('ModeStatus');

export const levelSettingsSchema = z
  .object({ stopLevelM: z.number(), startLevelM: z.number(), fullLevelM: z.number() })
  .describe('levelMin <= stopLevelM < startLevelM <= fullLevelM <= levelMax')
  .openapi('LevelSettings');

export type ModeStatus = z.infer<typeof modeStatusSchema>;
