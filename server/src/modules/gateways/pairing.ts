import type { ServerContext } from '../../context.js';
import { getGatewayState, updateGatewayState } from './gateway-state.js';
import { PAIRING_WINDOW_MS } from './protocol.js';
import type { GatewaySession } from './session.js';

export function setPairingWindow(
  { database, clock }: ServerContext,
  session: GatewaySession,
  expiresAt: number | null,
): void {
  // The gateway does not learn of a claim, so it goes on declaring the window that the claim closed.
  const isOpen =
    expiresAt !== null &&
    expiresAt !== getGatewayState(database, session.serial).closedPairingExpiresAt;
  session.declaredPairingExpiresAt = expiresAt;
  session.pairingExpiresAt = isOpen ? Math.min(expiresAt, clock.now() + PAIRING_WINDOW_MS) : null;
}

export function closePairingWindow({ database }: ServerContext, session: GatewaySession): void {
  if (session.pairingExpiresAt === null) return;
  session.pairingExpiresAt = null;
  updateGatewayState(database, session.serial, {
    closedPairingExpiresAt: session.declaredPairingExpiresAt,
  });
}
