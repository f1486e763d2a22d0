import { describe, expect, it } from 'vitest';
import { connectPhone, setUpNotifications } from '../../../test/test-notifications.js';
import { runTransaction } from '../../database/database.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { issueToken } from '../auth/tokens.js';
import { notifications, pushClients } from './tables.js';

const setUpDelivery = options => setUpNotifications({ pushSender: undefined, ...options });
const listBodies = async phone => (await phone.listNotifications()).map(({ body }) => body);

describe('stored delivery', () => {
  it('sends a notification on every connection until the phone confirms it', async () => {
    const { server, operator, addEvent } = await setUpDelivery();
    const firstSocket = await connectPhone(server, operator);
    const event = addEvent();
    expect(await listBodies(firstSocket)).toEqual(['Alarm 1']);

    await server.restart();
    const secondSocket = await connectPhone(server, operator);
    expect(await listBodies(secondSocket)).toEqual(['Alarm 1']);
    await secondSocket.confirmNotification(event.id);
    expect(await listBodies(await connectPhone(server, operator))).toEqual([]);
  });

  it('sends nothing for an event whose transaction rolls back', async () => {
    const { server, operator, addEvent } = await setUpDelivery();
    const { database } = server.context;
    const phone = await connectPhone(server, operator);
    function addEventAndThrow() {
      addEvent();
      throw new Error('write error');
    }
    expect(() => runTransaction(database, addEventAndThrow)).toThrow('write error');
    runTransaction(database, () => {
      addEvent();
      expect(() => runTransaction(database, addEventAndThrow)).toThrow('write error');
    });
    expect(await listBodies(phone)).toEqual(['Alarm 2']);
  });

  it("delivers to each of a user's two phones", async () => {
    const { server, operator, addEvent } = await setUpDelivery();
    const tabletAccount = { token: issueToken(server.context, operator.user.id) };
    (await connectPhone(server, tabletAccount, 'tablet')).disconnect();
    const phone = await connectPhone(server, operator);
    await phone.confirmNotification(addEvent().id);
    expect(await listBodies(await connectPhone(server, tabletAccount, 'tablet'))).toEqual([
      'Alarm 1',
    ]);
  });

  it('gives a new phone only what no phone has confirmed', async () => {
    const { server, operator, addEvent } = await setUpDelivery();
    await (await connectPhone(server, operator)).confirmNotification(addEvent().id);
    addEvent();
    server.clock.advance(1000);
    const newAccount = { token: issueToken(server.context, operator.user.id) };
    expect(await listBodies(await connectPhone(server, newAccount, 'new'))).toEqual(['Alarm 2']);
  });

  it("neither sends to another user nor accepts that user's confirmation", async () => {
    const { server, operator, addEvent, advanceSeconds } = await setUpDelivery();
    const otherPhone = await connectPhone(server, server.signInOperator());
    await otherPhone.confirmNotification(addEvent().id);
    await advanceSeconds(60);
    expect(await listBodies(otherPhone)).toEqual([]);
    expect(server.sentMail).toHaveLength(1);
    expect(await listBodies(await connectPhone(server, operator))).toEqual(['Alarm 1']);
  });

  it('stores one notification per id, and the newest of a group', async () => {
    const { server, operator } = await setUpDelivery();
    const sendPush = (body, options) =>
      server.context.pushSender.send(operator.user.id, 'warning', 'Title', body, options);
    sendPush('first', { id: 'a' });
    sendPush('repeated', { id: 'a' });
    sendPush('older', { groupId: 'g' });
    sendPush('newer', { groupId: 'g' });
    expect(await listBodies(await connectPhone(server, operator))).toEqual(['first', 'newer']);
  });

  it('holds a stored warning back from a phone that reconnects in quiet hours', async () => {
    const { server, operator } = await setUpDelivery({ startTime: '2026-06-01T21:59:00Z' });
    await operator.patch('/me/notification-preferences', { quietHoursEnabled: true });
    server.context.pushSender.send(operator.user.id, 'warning', 'Title', 'Earlier');
    server.clock.advance(60_000);
    expect(await listBodies(await connectPhone(server, operator))).toEqual([]);
    await server.restart(9 * HOUR_MS);
    expect(await listBodies(await connectPhone(server, operator))).toContain('Earlier');
  });

  it('removes the pushClientId of the phone that signs out', async () => {
    const { server, operator } = await setUpDelivery();
    await connectPhone(server, { token: issueToken(server.context, operator.user.id) }, 'tablet');
    await connectPhone(server, operator, 'phone');
    expect((await operator.get('/me')).body.pushClientId).toBe('phone');
    await operator.post('/auth/sign-out');
    expect(server.context.database.select().from(pushClients).all()).toMatchObject([
      { pushClientId: 'tablet' },
    ]);
  });

  it('sends a test notification that never escalates', async () => {
    const { server, operator, advanceSeconds } = await setUpDelivery();
    const phone = await connectPhone(server, operator);
    await operator.post('/me/test-notification');
    expect(await phone.listNotifications()).toMatchObject([{ title: 'Test notification' }]);
    await advanceSeconds(90);
    expect(server.sentMail).toEqual([]);
  });

  it('deletes a notification after 7 days', async () => {
    const { server, addEvent } = await setUpDelivery();
    const { id } = addEvent({ level: 'warning' });
    await server.restart(7 * DAY_MS);
    server.clock.advance(300_000);
    const rows = server.context.database.select().from(notifications).all();
    expect(rows.map(row => row.id)).not.toContain(id);
  });
});
