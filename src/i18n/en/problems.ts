import type { components } from '../../api/schema';

type ProblemCode = components['schemas']['ProblemCode'];

/** A text can interpolate any member of its problem response, such as `{{maxTargetKw}}`. */
export const problems = {
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',

  invalid_request: 'The server couldn’t read this request. Update the app and try again.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  forbidden: 'Your account isn’t allowed to do this.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  body_too_large: 'This is too large to send.',
  unsupported_media_type: 'This kind of file isn’t supported.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
} satisfies Record<ProblemCode | 'unreachable' | 'unexpected', string>;
