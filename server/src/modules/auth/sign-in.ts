import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ProblemError } from '../../http/problem.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { type Identifier, parseIdentifier } from './identifier.js';
import type { CodeRequest, CodeRequestResult, CodeVerification } from './schemas.js';
import {
  CODE_VALIDITY_MS,
  createCode,
  deleteCode,
  findCode,
  isCodeCorrect,
  saveCode,
  type SignInCode,
} from './sign-in-codes.js';
import { createSignInMessage } from './sign-in-message.js';
import type { User } from './tables.js';
import { issueToken } from './tokens.js';
import { findOrCreateUser, findUserByIdentifier } from './users.js';

const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const REQUEST_LIMIT: RateLimit = { name: 'sign_in_request', maxAttempts: 30, windowMs: HOUR_MS };
const FAILURE_LIMIT: RateLimit = {
  name: 'sign_in_failure',
  maxAttempts: 20,
  windowMs: DAY_MS,
  problemCode: 'sign_in_locked',
};

/** The result is the same whether or not the identifier has an account. */
export async function requestCode(
  context: ServerContext,
  input: CodeRequest,
  clientAddress: string,
): Promise<CodeRequestResult> {
  assertWithinLimit(context, REQUEST_LIMIT, clientAddress);
  const identifier = parseIdentifier(input.identifier, input.region);
  const sendMessage = selectChannel(context, identifier);
  assertWithinLimit(context, FAILURE_LIMIT, identifier.value);
  const previousCode = findCode(context, identifier.value);
  if (previousCode) assertResendAllowed(previousCode, context.clock.now());

  const language = input.language ?? findUserByIdentifier(context, identifier)?.language ?? 'en';
  // Stored before sending, so that a concurrent request meets the resend interval.
  const code = runTransaction(context.database, () => {
    if (identifier.kind === 'phone') consumeSmsQuota(context);
    recordAttempt(context, REQUEST_LIMIT, clientAddress);
    return createCode(context, identifier.value, language);
  });

  try {
    await sendMessage(createSignInMessage(code, CODE_VALIDITY_MS / MINUTE_MS, language));
  } catch (error) {
    // An undelivered code must not delay the retry by the resend interval.
    deleteCode(context, identifier.value);
    context.logger.error({ err: error, kind: identifier.kind }, 'Sign-in code delivery failed');
    throw new ProblemError('code_delivery_failed', `The ${identifier.kind} provider failed`);
  }
  return { identifier: identifier.value, resendAfterS: RESEND_INTERVAL_MS / SECOND_MS };
}

export function verifyCode(
  context: ServerContext,
  input: CodeVerification,
): { token: string; user: User } {
  const identifier = parseIdentifier(input.identifier, input.region);
  assertWithinLimit(context, FAILURE_LIMIT, identifier.value);
  const signInCode = getUsableCode(context, identifier);
  if (!isCodeCorrect(context, signInCode, input.code)) throw recordFailure(context, signInCode);

  return runTransaction(context.database, () => {
    saveCode(context, { ...signInCode, codeHash: null });
    const user = findOrCreateUser(context, identifier, signInCode.language);
    return { token: issueToken(context, user.id), user };
  });
}

function selectChannel(
  { mailSender, smsSender }: ServerContext,
  { kind, value: to }: Identifier,
): (message: { subject: string; text: string }) => Promise<void> {
  if (kind === 'email' && mailSender) return message => mailSender.send({ to, ...message });
  if (kind === 'phone' && smsSender) return ({ text }) => smsSender.send({ to, text });
  throw new ProblemError(`${kind}_sign_in_unavailable`, `This server has no ${kind} sign-in`);
}

function assertResendAllowed({ identifier, sentAt }: SignInCode, now: number): void {
  const retryAfterS = Math.ceil((sentAt + RESEND_INTERVAL_MS - now) / SECOND_MS);
  if (retryAfterS <= 0) return;
  throw new ProblemError('code_resend_too_soon', `A new code can be sent in ${retryAfterS} s`, {
    identifier,
    retryAfterS,
  });
}

function consumeSmsQuota(context: ServerContext): void {
  const limit: RateLimit = {
    name: 'sign_in_sms',
    maxAttempts: context.config.signInSmsDailyLimit,
    windowMs: DAY_MS,
    problemCode: 'sms_limit_reached',
  };
  assertWithinLimit(context, limit, 'server');
  recordAttempt(context, limit, 'server');
}

function getUsableCode(context: ServerContext, identifier: Identifier): SignInCode {
  const signInCode = findCode(context, identifier.value);
  if (!signInCode?.codeHash || context.clock.now() >= signInCode.sentAt + CODE_VALIDITY_MS) {
    throw new ProblemError('code_expired', 'The code has expired, was used or was never requested');
  }
  if (signInCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) throw createExhaustedProblem();
  return signInCode;
}

function recordFailure(context: ServerContext, signInCode: SignInCode): ProblemError {
  const failedAttemptCount = signInCode.failedAttemptCount + 1;
  runTransaction(context.database, () => {
    saveCode(context, { ...signInCode, failedAttemptCount });
    recordAttempt(context, FAILURE_LIMIT, signInCode.identifier);
  });
  const remainingAttempts = MAX_ATTEMPTS_PER_CODE - failedAttemptCount;
  if (remainingAttempts === 0) return createExhaustedProblem();
  return new ProblemError('code_incorrect', 'The code is incorrect', { remainingAttempts });
}

function createExhaustedProblem(): ProblemError {
  return new ProblemError(
    'code_attempts_exhausted',
    `The code is void after ${MAX_ATTEMPTS_PER_CODE} failed attempts`,
  );
}
