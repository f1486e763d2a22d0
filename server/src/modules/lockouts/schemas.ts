import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { noteSchema, requiredNoteSchema } from '../../http/text-schemas.js';

export const lockoutSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    stationName: z.string(),
    unitId: z.string(),
    unitName: z.string(),
    userId: z.string().nullable().describe("Null after the lock owner's account was deleted."),
    userName: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: z.iso.datetime(),
    acked: z
      .boolean()
      .describe("The station's gateway enforces it. It is active once the unit is stopped too."),
  })
  .openapi('Lockout');

export const lockoutPageSchema = createPageSchema(lockoutSchema).openapi('LockoutPage');

export const lockoutCreationSchema = z
  .object({ note: noteSchema.nullish() })
  .openapi('LockoutCreation');

export const lockoutOverrideSchema = z
  .object({ reason: requiredNoteSchema })
  .openapi('LockoutOverride');

export type Lockout = z.infer<typeof lockoutSchema>;
export type LockoutCreation = z.infer<typeof lockoutCreationSchema>;
