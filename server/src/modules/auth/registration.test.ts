import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';

const register = (client, fields) =>
  client.post('/me/registration', { displayName: 'Name', ...fields });

describe('registration', () => {
  test('sets the role once', async () => {
    const client = (await startTestServer()).signIn();
    const { body } = await register(client, { role: 'operator', displayName: ' 李 ' });
    expect(body).toMatchObject({ role: 'operator', displayName: '李', orgId: null });

    expect((await register(client, { role: 'technician' })).body.code).toBe('already_registered');
  });

  test('lets a dispatcher create an organization', async () => {
    const client = (await startTestServer()).signIn();
    const { body } = await register(client, { role: 'dispatcher', organizationName: 'Valley' });

    expect(body.organizationName).toBe('Valley');
    expect((await client.get('/organization')).body.id).toBe(body.orgId);
  });

  test.each(['dispatcher', 'technician'])(
    'lets a %s join with a loosely typed code',
    async role => {
      const server = await startTestServer();
      const organization = server.addOrganization();
      const invitationCode = organization[`${role}InvitationCode`]
        .toLowerCase()
        .replaceAll('-', ' ');

      const { body } = await register(server.signIn(), { role, invitationCode });

      expect(body).toMatchObject({ role, orgId: organization.id });
    },
  );

  test.each(['technicianInvitationCode', 'serviceCode'])(
    'refuses a dispatcher with the %s and saves nothing',
    async codeField => {
      const server = await startTestServer();
      const client = server.signIn();
      const invitationCode = server.addOrganization()[codeField];

      const { body } = await register(client, { role: 'dispatcher', invitationCode });

      expect(body.code).toBe('invalid_invitation_code');
      expect((await client.get('/me')).body).toMatchObject({ role: null, displayName: '' });
    },
  );

  test.each([
    { role: 'dispatcher' },
    { role: 'dispatcher', invitationCode: 'A', organizationName: 'B' },
    { role: 'technician', organizationName: 'B' },
    { role: 'operator', displayName: '  ' },
    { role: 'operator', displayName: '𠮷'.repeat(41) },
    { role: 'administrator' },
  ])('refuses %j', async fields => {
    const client = (await startTestServer()).signIn();

    expect((await register(client, fields)).body.code).toBe('validation_failed');
  });

  test('counts the length of a name in characters', async () => {
    const client = (await startTestServer()).signIn();
    const response = await register(client, { role: 'operator', displayName: '𠮷'.repeat(40) });

    expect(response.status).toBe(200);
  });
});

describe('joining later', () => {
  test('adds a technician to one organization only', async () => {
    const server = await startTestServer();
    const technician = server.signInTechnician();
    const join = ({ technicianInvitationCode }) =>
      technician.post('/me/organization', { invitationCode: technicianInvitationCode });
    const organization = server.addOrganization();

    expect((await join(organization)).body.orgId).toBe(organization.id);
    expect((await join(server.addOrganization())).body.code).toBe('already_in_organization');
  });

  test('is limited after ten wrong codes', async () => {
    const server = await startTestServer();
    const technician = server.signInTechnician();
    for (let attempt = 0; attempt < 10; attempt++) {
      await technician.post('/me/organization', { invitationCode: 'WRONG' });
    }
    const invitationCode = server.addOrganization().technicianInvitationCode;

    expect((await technician.post('/me/organization', { invitationCode })).status).toBe(429);
  });

  test('is forbidden for an operator', async () => {
    const operator = (await startTestServer()).signInOperator();

    expect((await operator.post('/me/organization', { organizationName: 'A' })).status).toBe(403);
  });
});

describe('PATCH /me', () => {
  test.each([{}, { language: 'zh', timeZone: 'Asia/Kathmandu' }])('applies %j', async changes => {
    const operator = (await startTestServer()).signInOperator();
    const { body: user } = await operator.get('/me');

    expect((await operator.patch('/me', changes)).body).toEqual({ ...user, ...changes });
  });

  test.each([{ role: 'dispatcher' }, { orgId: 'other' }, { timeZone: 'Mars/Olympus' }])(
    'refuses %j',
    async changes => {
      const operator = (await startTestServer()).signInOperator();

      expect((await operator.patch('/me', changes)).status).toBe(422);
    },
  );
});
