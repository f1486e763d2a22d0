import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { MINUTE_MS } from '../../time/durations.js';
import { type Language, serverKeys, signInCodes } from './tables.js';

export const CODE_VALIDITY_MS = 10 * MINUTE_MS;

const CODE_KEY_NAME = 'sign_in_code';

export type SignInCode = typeof signInCodes.$inferSelect;

export function ensureCodeKey({ database }: ServerContext): void {
  database
    .insert(serverKeys)
    .values({ name: CODE_KEY_NAME, value: randomBytes(32) })
    .onConflictDoNothing()
    .run();
}

export function findCode({ database }: ServerContext, identifier: string): SignInCode | undefined {
  return database.select().from(signInCodes).where(eq(signInCodes.identifier, identifier)).get();
}

/** Replaces the identifier's previous code, and returns the new one in plain text. */
export function createCode(context: ServerContext, identifier: string, language: Language): string {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  saveCode(context, {
    identifier,
    codeHash: hashCode(context, identifier, code),
    failedAttemptCount: 0,
    language,
    sentAt: context.clock.now(),
  });
  return code;
}

export function saveCode({ database }: ServerContext, signInCode: SignInCode): void {
  database
    .insert(signInCodes)
    .values(signInCode)
    .onConflictDoUpdate({ target: signInCodes.identifier, set: signInCode })
    .run();
}

export function deleteCode({ database }: ServerContext, identifier: string): void {
  database.delete(signInCodes).where(eq(signInCodes.identifier, identifier)).run();
}

export function deleteExpiredCodes({ database, clock }: ServerContext): void {
  database
    .delete(signInCodes)
    .where(lte(signInCodes.sentAt, clock.now() - CODE_VALIDITY_MS))
    .run();
}

export function isCodeCorrect(
  context: ServerContext,
  { identifier, codeHash }: SignInCode,
  code: string,
): boolean {
  return codeHash !== null && timingSafeEqual(codeHash, hashCode(context, identifier, code));
}

function hashCode({ database }: ServerContext, identifier: string, code: string): Buffer {
  const key = database.select().from(serverKeys).where(eq(serverKeys.name, CODE_KEY_NAME)).get();
  if (!key) throw new Error(`Server key ${CODE_KEY_NAME} does not exist`);
  return createHmac('sha256', key.value).update(`${identifier}:${code}`).digest();
}
