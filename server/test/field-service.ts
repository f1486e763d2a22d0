import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { type EventInput, recordEvent } from '../src/modules/events/event-log.js';
import type { RequestDetail } from '../src/modules/repairs/schemas.js';
import type { UpdateReceipt, WorkOrder } from '../src/modules/work-orders/schemas.js';
import { createTestStation } from './test-gateway.js';
import { type SignedInClient, startTestServer, type TestServerOptions } from './test-server.js';

export type ServiceFixture = Awaited<ReturnType<typeof createServiceFixture>>;

type Fields = Record<string, unknown>;

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A station with its owner, and the dispatcher and a technician of the organization that serves it. */
export async function createServiceFixture(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const organization = server.addOrganization({ isDefault: true });
  const { operator, gateway, station, fetchStation } = await createTestStation(server);
  const dispatcher = server.signInDispatcher(organization.id);
  const technician = server.signInTechnician(organization.id);
  const stationId = station.id;

  function raiseAlarm(fields: Pick<Partial<EventInput>, 'level' | 'ts'> = {}) {
    const event = recordEvent(server.context, {
      stationId,
      unitId: station.units[0]?.id,
      level: 'critical',
      source: 'device',
      code: 'bearing_hot',
      text: 'Bearing temperature high',
      ...fields,
    });
    if (!event) throw new Error('The alarm was not recorded');
    return event;
  }

  async function putPhoto(client: SignedInClient, body: Uint8Array, id: string = randomUUID()) {
    const response = await fetch(`${server.url}/photos/${id}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${client.token}`, 'Content-Type': 'image/jpeg' },
      body,
    });
    return { status: response.status, body: (await response.json()) as { key: string } };
  }

  /** Resolves with the photo's key. */
  async function uploadPhoto(client: SignedInClient, id?: string) {
    const response = await putPhoto(client, await createImage().jpeg().toBuffer(), id);
    expect(response.status).toBe(201);
    return response.body.key;
  }

  const postRequest = (fields: Fields = {}) =>
    operator.post<RequestDetail>('/repair-requests', { id: randomUUID(), stationId, ...fields });

  const postOrder = (fields: Fields = {}) =>
    dispatcher.post<WorkOrder>('/work-orders', {
      stationId,
      type: 'repair',
      technicianId: technician.user.id,
      dueDate: '2099-01-01',
      ...fields,
    });

  const postUpdate = (orderId: string, fields: Fields, client = technician) =>
    client.post<UpdateReceipt>(`/work-orders/${orderId}/updates`, {
      id: randomUUID(),
      occurredAt: new Date(server.clock.now()).toISOString(),
      ...fields,
    });

  async function completeOrder({ id, checklist }: WorkOrder, failedItems: string[] = []) {
    await postUpdate(id, { type: 'arrive' });
    for (const { item } of checklist) {
      await postUpdate(id, { type: 'checklist', item, ok: !failedItems.includes(item) });
    }
    return getCreatedBody(postUpdate(id, { type: 'complete', notes: 'Work done' }));
  }

  return {
    server,
    organization,
    operator,
    dispatcher,
    technician,
    gateway,
    station,
    fetchStation,
    raiseAlarm,
    putPhoto,
    uploadPhoto,
    postRequest,
    postOrder,
    postUpdate,
    completeOrder,
    createRequest: (fields?: Fields) => getCreatedBody(postRequest(fields)),
    createOrder: (fields?: Fields) => getCreatedBody(postOrder(fields)),
    fetchRequest: async (id: string) =>
      (await operator.get<RequestDetail>(`/repair-requests/${id}`)).body,
    fetchOrder: async (id: string) => (await operator.get<WorkOrder>(`/work-orders/${id}`)).body,
  };
}

async function getCreatedBody<Body>(pendingResponse: Promise<{ status: number; body: Body }>) {
  const { status, body } = await pendingResponse;
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}
