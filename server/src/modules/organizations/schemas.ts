import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { roleSchema } from '../auth/schemas.js';
import { CODE_KINDS } from './organizations.js';

export const organizationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    dispatcherInvitationCode: z.string(),
    technicianInvitationCode: z.string(),
    serviceCode: z.string(),
  })
  .openapi('Organization');

export const codeParametersSchema = z.object({ kind: z.enum(CODE_KINDS) });

export const memberPageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      role: z.union([roleSchema, z.null()]),
      displayName: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
    })
    .openapi('OrganizationMember'),
);

export type OrganizationResponse = z.infer<typeof organizationSchema>;
