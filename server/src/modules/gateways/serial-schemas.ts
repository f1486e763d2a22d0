import { z } from '@hono/zod-openapi';

/** Accepts a serial as people type it: in any case, at full width, with surrounding spaces. */
export const gatewaySerialSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{12}$/, 'Expected 12 letters (A-Z) and digits');
