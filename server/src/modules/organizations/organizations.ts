import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ProblemError } from '../../http/problem.js';
import { HOUR_MS } from '../../time/durations.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { generateOrganizationCode, normalizeOrganizationCode } from './organization-code.js';
import { type Organization, organizations } from './tables.js';

export const CODE_KINDS = ['dispatcher', 'technician', 'service'] as const;

export type CodeKind = (typeof CODE_KINDS)[number];

const CODE_FIELDS = {
  dispatcher: 'dispatcherInvitationCode',
  technician: 'technicianInvitationCode',
  service: 'serviceCode',
} as const;

const FAILED_CODE_LIMIT: RateLimit = {
  name: 'organization_code_failure',
  maxAttempts: 10,
  windowMs: HOUR_MS,
};

/** A new default organization replaces the previous one. */
export function createOrganization(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { name, isDefault = false }: { name: string; isDefault?: boolean },
): Organization {
  return runTransaction(database, () => {
    if (isDefault) {
      database
        .update(organizations)
        .set({ isDefault: false })
        .where(eq(organizations.isDefault, true))
        .run();
    }
    return database
      .insert(organizations)
      .values({
        id: randomUUID(),
        name,
        isDefault,
        dispatcherInvitationCode: generateOrganizationCode(),
        technicianInvitationCode: generateOrganizationCode(),
        serviceCode: generateOrganizationCode(),
        createdAt: clock.now(),
      })
      .returning()
      .get();
  });
}

export function findOrganization(
  { database }: Pick<ServerContext, 'database'>,
  organizationId: string,
): Organization | undefined {
  return database.select().from(organizations).where(eq(organizations.id, organizationId)).get();
}

export function findDefaultOrganization({ database }: ServerContext): Organization | undefined {
  return database.select().from(organizations).where(eq(organizations.isDefault, true)).get();
}

/** Counts a wrong code against the user, so call it outside a transaction. */
export function getOrganizationByCode(
  context: ServerContext,
  userId: string,
  kind: CodeKind,
  code: string,
): Organization {
  assertWithinLimit(context, FAILED_CODE_LIMIT, userId);
  const organization = context.database
    .select()
    .from(organizations)
    .where(eq(organizations[CODE_FIELDS[kind]], normalizeOrganizationCode(code)))
    .get();
  if (organization) return organization;

  recordAttempt(context, FAILED_CODE_LIMIT, userId);
  throw new ProblemError(
    kind === 'service' ? 'invalid_service_code' : 'invalid_invitation_code',
    `No organization has this ${CODE_FIELDS[kind]}`,
  );
}

export function replaceOrganizationCode(
  { database }: ServerContext,
  organizationId: string,
  kind: CodeKind,
): Organization {
  return database
    .update(organizations)
    .set({ [CODE_FIELDS[kind]]: generateOrganizationCode() })
    .where(eq(organizations.id, organizationId))
    .returning()
    .get();
}
