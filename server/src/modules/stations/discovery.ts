import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { HOUR_MS } from '../../time/durations.js';
import { requireRole } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { GatewayConnection } from '../gateways/gateway-connections.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import type { Discovery } from './schemas.js';

const FAILED_PAIRING_LIMIT: RateLimit = {
  name: 'gateway_pairing_failure',
  maxAttempts: 10,
  windowMs: HOUR_MS,
};

export function discoverGateway(context: ServerContext, user: User, serial: string): Discovery {
  const { units, storage } = getPairableGateway(context, user, serial);
  return {
    gatewaySerial: serial,
    units: units.map(({ key, name, ratedKw }) => ({ key, name, ratedKw })),
    storage: storage ? { capacityKwh: storage.capacityKwh } : null,
  };
}

/**
 * Every failure gives the same answer, so that it reveals nothing about the serial.
 * A failure counts against the user, so call this outside a transaction.
 */
export function getPairableGateway(
  context: ServerContext,
  user: User,
  serial: string,
): GatewayConnection {
  requireRole(user, 'operator');
  assertWithinLimit(context, FAILED_PAIRING_LIMIT, user.id);
  const gateway = context.gatewayConnections.getPairable(serial);
  if (gateway) return gateway;

  recordAttempt(context, FAILED_PAIRING_LIMIT, user.id);
  throw new ProblemError(
    'gateway_not_pairable',
    'No gateway with this gatewaySerial is connected, unclaimed and in its pairing window',
  );
}
