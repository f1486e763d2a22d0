import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';

async function createTeam() {
  const server = await startTestServer();
  const organization = server.addOrganization();
  const dispatcher = server.signInDispatcher(organization.id);
  const technician = server.signInTechnician(organization.id);
  return { server, organization, dispatcher, technician };
}

test('the team list has only own members, paged by name', async () => {
  const { server, dispatcher, technician } = await createTeam();
  server.signInDispatcher();

  const { body: firstPage } = await dispatcher.get('/organization/members?limit=1');
  const { body: lastPage } = await dispatcher.get(
    `/organization/members?cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([{ id: dispatcher.user.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: technician.user.id }], nextCursor: null });
});

test('a technician can neither read the codes nor manage the team', async () => {
  const { dispatcher, technician } = await createTeam();
  const responses = await Promise.all([
    technician.get('/organization'),
    technician.get('/organization/members'),
    technician.post('/organization/codes/service/rotation'),
    technician.delete(`/organization/members/${dispatcher.user.id}`),
  ]);

  expect(responses.map(response => response.status)).toEqual([403, 403, 403, 403]);
});

test('rotation replaces only the named code', async () => {
  const { organization, dispatcher } = await createTeam();

  const { body } = await dispatcher.post('/organization/codes/service/rotation');

  expect(body.serviceCode).not.toBe(organization.serviceCode);
  expect(body.technicianInvitationCode).toBe(organization.technicianInvitationCode);
});

test.each(['dispatcher', 'technician'])(
  'a removed %s cannot rejoin with the old code',
  async role => {
    const { server, organization, dispatcher } = await createTeam();
    const member = server.signIn({ role, orgId: organization.id });
    const onAccessChanged = vi.fn();
    server.context.domainEvents.on('access.changed', onAccessChanged);

    await dispatcher.delete(`/organization/members/${member.user.id}`);
    const invitationCode = organization[`${role}InvitationCode`];
    const { body } = await member.post('/me/organization', { invitationCode });

    expect(body.code).toBe('invalid_invitation_code');
    expect(onAccessChanged).toHaveBeenCalledExactlyOnceWith({ userId: member.user.id });
  },
);

test("a dispatcher cannot remove another organization's member", async () => {
  const { server, technician } = await createTeam();
  const path = `/organization/members/${technician.user.id}`;

  expect((await server.signInDispatcher().delete(path)).status).toBe(404);
});

test('a dispatcher cannot remove themselves, so an organization keeps one', async () => {
  const { dispatcher } = await createTeam();
  const { body } = await dispatcher.delete(`/organization/members/${dispatcher.user.id}`);

  expect(body.code).toBe('cannot_remove_self');
});
