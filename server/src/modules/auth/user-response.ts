import type { ServerContext } from '../../context.js';
import { findOrganization } from '../organizations/organizations.js';
import type { UserResponse } from './schemas.js';
import type { User } from './tables.js';

export function toUserResponse(context: ServerContext, user: User): UserResponse {
  const { id, role, displayName, phone, email, orgId, language, timeZone, pushClientId } = user;
  const organization = orgId === null ? undefined : findOrganization(context, orgId);
  return {
    id,
    role,
    displayName,
    phone,
    email,
    orgId,
    organizationName: organization?.name ?? null,
    language,
    timeZone,
    pushClientId,
  };
}
