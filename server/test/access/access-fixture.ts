import { organizations } from '../../src/modules/organizations/tables.js';
import { createServiceFixture } from '../field-service.js';
import { claimTestGateway, connectTestGateway } from '../test-gateway.js';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
export type OutsiderRole = keyof AccessFixture['outsiders'];

/** Put it in every name and text that an expectation creates, so that a leak of the text is found. */
export const PRIVATE_TEXT = 'Confidential';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Written by any request, refused or not. */
const BOOKKEEPING_TABLES = ['tokens', 'rate_limit_attempts', 'sqlite_sequence'];

/**
 * A station with its insiders, and three outsiders. The operator and the dispatcher have a station
 * of their own. The technician works for the serving organization, but has no order.
 */
export async function createAccessFixture() {
  const fixture = await createServiceFixture({ pushSender: undefined });
  const { server, organization, operator, dispatcher, technician, station, gateway } = fixture;
  await operator.patch(`/stations/${station.id}`, { name: PRIVATE_TEXT });
  await gateway.sendFrame();
  const sqlite = server.context.database.$client;
  // Everyone reads the default organization's news.
  server.context.database.update(organizations).set({ isDefault: false }).run();

  function dumpDatabase(): string {
    const tableNames = sqlite
      .prepare("select name from sqlite_master where type = 'table'")
      .pluck()
      .all() as string[];
    return JSON.stringify(
      tableNames
        .filter(name => !BOOKKEEPING_TABLES.includes(name))
        .map(name => [name, sqlite.prepare(`select * from "${name}"`).all()]),
    );
  }
  const listStoredIds = (): string[] => dumpDatabase().match(UUID_PATTERN) ?? [];

  const insiderIds = new Set(listStoredIds());
  const otherOrganization = server.addOrganization({ name: 'Other Service' });
  const other = await claimTestGateway(server, await connectTestGateway(server));
  const { serviceCode } = otherOrganization;
  await other.operator.put(`/stations/${other.station.id}/service-organization`, { serviceCode });
  const outsiders = {
    operator: other.operator,
    dispatcher: server.signInDispatcher(otherOrganization.id),
    technician: server.signInTechnician(organization.id),
  };
  const outsiderIds = new Set(listStoredIds().filter(id => !insiderIds.has(id)));

  /** Every stored id, contact, code and marked text that is not the outsider's to know. */
  function listSecrets(role?: keyof typeof outsiders): string[] {
    const isKnown = (id: string) =>
      outsiderIds.has(id) || (role === 'technician' && id === organization.id);
    return [
      ...listStoredIds().filter(id => !isKnown(id)),
      ...[operator, dispatcher, technician].map(({ token }) => token),
      organization.dispatcherInvitationCode,
      organization.technicianInvitationCode,
      organization.serviceCode,
      gateway.serial,
      PRIVATE_TEXT,
    ];
  }

  return { ...fixture, unitId: String(station.units[0]?.id), outsiders, dumpDatabase, listSecrets };
}

export function listOutsiders({ outsiders }: AccessFixture) {
  return (Object.keys(outsiders) as OutsiderRole[]).map(role => ({
    role,
    client: outsiders[role],
  }));
}

/** A value that the caller sent may come back, as in "Station ID does not exist". */
export function findLeaks(secrets: string[], received: unknown, sent: unknown = ''): string[] {
  const [receivedText, sentText] = [JSON.stringify(received), JSON.stringify(sent)];
  return secrets.filter(secret => receivedText.includes(secret) && !sentText.includes(secret));
}
