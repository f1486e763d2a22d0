import type { Session } from '../auth/tokens.js';
import type { ServerMessage } from './messages.js';

/** One authenticated app socket. */
export interface RealtimeClient {
  session: Session;
  /** Reads the token and the user again, and drops whatever they no longer grant. */
  refreshAccess(): void;
  sendText(text: string): void;
}

/** A socket that belongs to several of these receives the message once. */
export interface Audience {
  /** The sockets that subscribe to this station. */
  stationId?: string;
  userId?: string;
  tokenHash?: string;
  /** The dispatchers of this organization. Technicians read only their own orders. */
  organizationId?: string | null;
}

export type RealtimeHub = ReturnType<typeof createRealtimeHub>;

/** Routes messages to sockets. It decides no access: its callers pass authorized stations only. */
export function createRealtimeHub() {
  const clientsByTopic = new Map<string, Set<RealtimeClient>>();
  const topicsByClient = new Map<RealtimeClient, string[]>();

  function removeClient(client: RealtimeClient): void {
    for (const topic of topicsByClient.get(client) ?? []) {
      const clients = clientsByTopic.get(topic);
      clients?.delete(client);
      if (clients?.size === 0) clientsByTopic.delete(topic);
    }
    topicsByClient.delete(client);
  }

  /** Registers the client under its current user, and replaces its subscriptions. */
  function setClient(client: RealtimeClient, stationIds: string[]): void {
    removeClient(client);
    const { user, tokenHash } = client.session;
    const organizationId = user.role === 'dispatcher' ? user.orgId : null;
    const topics = [
      ...getTopics({ userId: user.id, tokenHash, organizationId }),
      ...stationIds.flatMap(stationId => getTopics({ stationId })),
    ];
    for (const topic of topics) {
      clientsByTopic.set(topic, (clientsByTopic.get(topic) ?? new Set()).add(client));
    }
    topicsByClient.set(client, topics);
  }

  function listClients(audience: Audience): RealtimeClient[] {
    const clients = new Set<RealtimeClient>();
    for (const topic of getTopics(audience)) {
      for (const client of clientsByTopic.get(topic) ?? []) clients.add(client);
    }
    return [...clients];
  }

  function publish(audience: Audience, message: ServerMessage): void {
    const clients = listClients(audience);
    if (clients.length === 0) return;
    const text = JSON.stringify(message);
    for (const client of clients) client.sendText(text);
  }

  return {
    setClient,
    removeClient,
    listClients,
    countClients: () => topicsByClient.size,
    hasSubscribers: (stationId: string) => clientsByTopic.has(stationId),
    publish,
    publishToUser: (userId: string, message: ServerMessage) => publish({ userId }, message),
    publishToStation: (stationId: string, message: ServerMessage) =>
      publish({ stationId }, message),
  };
}

/** A station's topic is its bare id, so that the lookup for each frame builds no string. */
function getTopics({ stationId, userId, tokenHash, organizationId }: Audience): string[] {
  const topics: string[] = [];
  if (stationId) topics.push(stationId);
  if (userId) topics.push(`user:${userId}`);
  if (tokenHash) topics.push(`token:${tokenHash}`);
  if (organizationId) topics.push(`organization:${organizationId}`);
  return topics;
}
