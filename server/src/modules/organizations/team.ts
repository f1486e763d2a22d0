import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { createPage, type PageQuery, parseCursor } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeOrganization } from '../auth/authorization.js';
import { type User, users } from '../auth/tables.js';
import { findUser, updateUser } from '../auth/users.js';
import { recallMemberNotifications } from '../notifications/recall-notifications.js';
import { type CodeKind, findOrganization, replaceOrganizationCode } from './organizations.js';
import type { OrganizationResponse } from './schemas.js';
import type { Organization } from './tables.js';

export function getOwnOrganization(context: ServerContext, user: User): OrganizationResponse {
  const organizationId = authorizeOrganization(user);
  const organization = findOrganization(context, organizationId);
  if (!organization) throw new Error(`Organization ${organizationId} does not exist`);
  return toOrganizationResponse(organization);
}

export function rotateCode(
  context: ServerContext,
  user: User,
  kind: CodeKind,
): OrganizationResponse {
  return toOrganizationResponse(
    replaceOrganizationCode(context, authorizeOrganization(user), kind),
  );
}

export function listMembers({ database }: ServerContext, user: User, { cursor, limit }: PageQuery) {
  const organizationId = authorizeOrganization(user);
  const lastKey = parseCursor(cursor, z.tuple([z.string(), z.string()]));
  const { id, role, displayName, phone, email } = users;
  const rows = database
    .select({ id, role, displayName, phone, email })
    .from(users)
    .where(
      and(
        eq(users.orgId, organizationId),
        lastKey && sql`(${displayName}, ${id}) > (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(displayName, id)
    .limit(limit + 1)
    .all();
  return createPage(rows, limit, member => [member.displayName, member.id]);
}

/** Also rotates the invitation code of the member's role, so that the member cannot rejoin with it. */
export function removeMember(context: ServerContext, user: User, memberId: string): void {
  const organizationId = authorizeOrganization(user);
  if (memberId === user.id) {
    throw new ProblemError('cannot_remove_self', 'Only another dispatcher can remove a dispatcher');
  }
  const member = findUser(context, memberId);
  if (member?.orgId !== organizationId) {
    throw new ProblemError('not_found', `User ${memberId} is not a member of the organization`);
  }
  runTransaction(context.database, () => {
    updateUser(context, memberId, { orgId: null });
    recallMemberNotifications(context, memberId);
    const codeKind = member.role === 'dispatcher' ? 'dispatcher' : 'technician';
    replaceOrganizationCode(context, organizationId, codeKind);
  });
  context.domainEvents.emit('access.changed', { userId: memberId });
}

export function toOrganizationResponse(organization: Organization): OrganizationResponse {
  const { id, name, dispatcherInvitationCode, technicianInvitationCode, serviceCode } =
    organization;
  return { id, name, dispatcherInvitationCode, technicianInvitationCode, serviceCode };
}
