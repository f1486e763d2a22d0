import type { User } from '../auth/tables.js';
import type { ChatSide } from './tables.js';

export function getChatSide(user: User): ChatSide {
  return user.role === 'dispatcher' ? 'organization' : 'user';
}

export function getOppositeSide(side: ChatSide): ChatSide {
  return side === 'user' ? 'organization' : 'user';
}
