import { z } from '@hono/zod-openapi';
import { createNameSchema, timeZoneSchema } from '../../http/text-schemas.js';
import { LANGUAGES, ROLES } from './tables.js';

export const roleSchema = z.enum(ROLES).openapi('Role');
export const organizationNameSchema = createNameSchema(60);

const languageSchema = z.enum(LANGUAGES).openapi('Language');
const displayNameSchema = createNameSchema(40);

const identifierSchema = z.object({
  identifier: z.string().max(254).describe('A phone number or an e-mail address.'),
  region: z
    .string()
    .trim()
    .toUpperCase()
    .length(2)
    .nullish()
    .describe('The ISO 3166 country of a phone number that has no "+" prefix.'),
});

export const codeRequestSchema = identifierSchema
  .extend({ language: languageSchema.optional() })
  .openapi('CodeRequest');

export const codeRequestResultSchema = z
  .object({
    identifier: z.string().describe('The normalized phone number or e-mail address.'),
    resendAfterS: z.int(),
  })
  .openapi('CodeRequestResult');

export const codeVerificationSchema = identifierSchema
  .extend({
    code: z
      .string()
      .max(32)
      .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Must have 6 digits'),
  })
  .openapi('CodeVerification');

export const userSchema = z
  .object({
    id: z.string(),
    role: z.union([roleSchema, z.null()]).describe('Null until registration.'),
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    orgId: z.string().nullable(),
    organizationName: z.string().nullable(),
    language: languageSchema,
    timeZone: z.string(),
    pushClientId: z.string().nullable(),
  })
  .openapi('User');

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('SignInResult');

export const userUpdateSchema = z
  .strictObject({
    displayName: displayNameSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
    pushClientId: z.string().min(1).max(100).nullable(),
  })
  .partial()
  .openapi('UserUpdate');

const membershipShape = {
  invitationCode: z.string().trim().max(100).nullish(),
  organizationName: organizationNameSchema.nullish(),
};

export const membershipSchema = z.object(membershipShape).openapi('Membership');

export const registrationSchema = z
  .object({ role: roleSchema, displayName: displayNameSchema, ...membershipShape })
  .openapi('Registration');

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeRequestResult = z.infer<typeof codeRequestResultSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type UserResponse = z.infer<typeof userSchema>;
