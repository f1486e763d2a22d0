import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { createFieldProblem, ProblemError } from '../../http/problem.js';
import { createOrganization, getOrganizationByCode } from '../organizations/organizations.js';
import type { Role, User } from './tables.js';
import { findUser, updateUser, type UserChanges } from './users.js';

interface MembershipInput {
  invitationCode?: string | null;
  organizationName?: string | null;
}

interface RegistrationInput extends MembershipInput {
  role: Role;
  displayName: string;
}

export function registerUser(context: ServerContext, user: User, input: RegistrationInput): User {
  // `user` was read before the request body arrived, so a concurrent request may have changed it.
  const currentRole = findUser(context, user.id)?.role;
  if (currentRole) {
    throw new ProblemError('already_registered', `The user already has the role ${currentRole}`);
  }
  const { role, displayName } = input;
  if (role === 'dispatcher' || input.invitationCode || input.organizationName) {
    return addToOrganization(context, user.id, { role, displayName }, input);
  }
  return updateUser(context, user.id, { role, displayName });
}

/** For staff who registered without an organization or were removed from one. */
export function joinOrganization(context: ServerContext, user: User, input: MembershipInput): User {
  if (user.role === null) throw new ProblemError('forbidden', 'The user has not registered');
  if (findUser(context, user.id)?.orgId) {
    throw new ProblemError('already_in_organization', 'The user already has an organization');
  }
  return addToOrganization(context, user.id, { role: user.role }, input);
}

function addToOrganization(
  context: ServerContext,
  userId: string,
  changes: UserChanges & { role: Role },
  { invitationCode, organizationName }: MembershipInput,
): User {
  const { role } = changes;
  if (role === 'operator') {
    throw new ProblemError('forbidden', 'An operator cannot join or create an organization');
  }

  let member: User;
  if (invitationCode && !organizationName) {
    const { id } = getOrganizationByCode(context, userId, role, invitationCode);
    member = updateUser(context, userId, { ...changes, orgId: id });
  } else if (role === 'dispatcher' && organizationName && !invitationCode) {
    member = runTransaction(context.database, () => {
      const { id } = createOrganization(context, { name: organizationName });
      return updateUser(context, userId, { ...changes, orgId: id });
    });
  } else {
    const message =
      role === 'dispatcher'
        ? 'A dispatcher needs exactly one of invitationCode and organizationName'
        : 'A technician joins with invitationCode and cannot give organizationName';
    throw createFieldProblem('invitationCode', message);
  }
  context.domainEvents.emit('access.changed', { userId });
  return member;
}
