import type { ServerContext } from '../../src/context.js';
import { parseIdentifier } from '../../src/modules/auth/identifier.js';
import type { Role, User } from '../../src/modules/auth/tables.js';
import { findOrCreateUser, updateUser } from '../../src/modules/auth/users.js';
import {
  createOrganization,
  findDefaultOrganization,
} from '../../src/modules/organizations/organizations.js';
import type { Organization } from '../../src/modules/organizations/tables.js';
import type { DemoLogin } from '../control/schemas.js';

export const DEMO_OPERATOR: DemoLogin = {
  role: 'operator',
  displayName: 'Demo Operator',
  identifier: 'operator@example.com',
};

export const DEMO_LOGINS: DemoLogin[] = [
  DEMO_OPERATOR,
  { role: 'dispatcher', displayName: 'Demo Dispatcher', identifier: 'dispatcher@example.com' },
  { role: 'technician', displayName: 'Demo Technician', identifier: 'technician@example.com' },
];

interface AccountInput {
  identifier: string;
  role: Role | null;
  displayName: string;
  organizationId?: string;
}

export function findOrCreateDemoOrganization(context: ServerContext): Organization {
  return (
    findDefaultOrganization(context) ??
    createOrganization(context, { name: 'Demo Hydro Service', isDefault: true })
  );
}

export function findOrCreateAccount(
  context: ServerContext,
  { identifier, role, displayName, organizationId }: AccountInput,
): User {
  const user = findOrCreateUser(context, parseIdentifier(identifier));
  if (user.role !== null || role === null) return user;
  const orgId =
    role === 'operator' ? null : (organizationId ?? findOrCreateDemoOrganization(context).id);
  return updateUser(context, user.id, { role, displayName, orgId });
}
