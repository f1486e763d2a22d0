import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

/** A bearer token or a gateway secret. */
export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** A secret is 256 random bits, so a slow hash would add no safety and would stall mass reconnects. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
