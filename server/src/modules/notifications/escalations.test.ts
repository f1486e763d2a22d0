import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { describe, expect, it, vi } from 'vitest';
import { connectPhone, setUpNotifications } from '../../../test/test-notifications.js';
import { users } from '../auth/tables.js';
import { acknowledgeEvent, clearEvent } from '../events/event-log.js';

const setUpEscalation = options => setUpNotifications({ pushSender: undefined, ...options });

describe('escalation', () => {
  it('e-mails after 60 s without a socket, and shows the alarm once on reconnect', async () => {
    const { server, operator, addEvent, advanceSeconds } = await setUpEscalation();
    await operator.patch('/me', { timeZone: 'Asia/Shanghai' });
    const event = addEvent();
    await advanceSeconds(59);
    expect(server.sentMail).toEqual([]);
    await advanceSeconds(1);
    expect(server.sentMail).toEqual([
      {
        to: operator.user.email,
        subject: 'Headrace critical alarm · Stone Creek',
        text: 'Headrace critical alarm\n2026-06-01 12:00 Stone Creek: Alarm 1\nOpen Headrace to acknowledge.',
      },
    ]);

    const phone = await connectPhone(server, operator);
    await phone.confirmNotification(event.id);
    expect(await phone.listNotifications()).toMatchObject([{ id: event.id }]);
    expect(await (await connectPhone(server, operator)).listNotifications()).toEqual([]);
  });

  it('sends an SMS to a user with a phone number', async () => {
    const { server, operator, addEvent, advanceSeconds } = await setUpEscalation();
    const changes = { phone: '+8613800138000', language: 'zh' };
    server.context.database.update(users).set(changes).where(eq(users.id, operator.user.id)).run();
    addEvent();
    await advanceSeconds(60);
    expect(server.sentSms).toEqual([
      { to: changes.phone, text: expect.stringContaining('严重告警') },
    ]);
  });

  it.each([
    [true, 300],
    [false, 60],
  ])('after a confirmation with displayed=%s, sends at %i s', async (displayed, delayS) => {
    const { server, operator, addEvent, advanceSeconds } = await setUpEscalation();
    await (await connectPhone(server, operator)).confirmNotification(addEvent().id, displayed);
    await advanceSeconds(delayS - 1);
    expect(server.sentMail).toHaveLength(0);
    await advanceSeconds(1);
    expect(server.sentMail).toHaveLength(1);
  });

  it('sends 3 messages for an alarm that nobody acknowledges', async () => {
    const { server, addEvent, advanceSeconds } = await setUpEscalation();
    addEvent();
    await advanceSeconds(1800);
    expect(server.sentMail.filter(({ text }) => text.includes('Alarm 1'))).toHaveLength(3);
  });

  it('ends with an acknowledgement', async () => {
    const { server, operator, addEvent, advanceSeconds } = await setUpEscalation();
    const event = addEvent();
    await advanceSeconds(60);
    acknowledgeEvent(server.context, event, operator.user.id);
    await advanceSeconds(700);
    expect(server.sentMail).toHaveLength(1);
  });

  it('reports an alarm that has cleared once', async () => {
    const { server, addEvent, advanceSeconds } = await setUpEscalation();
    clearEvent(server.context, addEvent().id);
    await advanceSeconds(700);
    expect(server.sentMail).toMatchObject([{ text: expect.stringContaining('(cleared since)') }]);
  });

  it('sends nothing for a warning, or when switched off', async () => {
    const { server, operator, addEvent, advanceSeconds } = await setUpEscalation();
    addEvent({ level: 'warning' });
    await advanceSeconds(90);
    await operator.patch('/me/notification-preferences', { escalationEnabled: false });
    addEvent();
    await advanceSeconds(400);
    expect(server.sentMail).toEqual([]);
  });

  it('pushes an offline alarm of a fleet-wide outage without escalating it', async () => {
    const { server, addEvent, advanceSeconds } = await setUpNotifications();
    const parameters = { lastSeenAt: null, offlineMinutes: 15, fleetWide: true };
    const { id } = addEvent({ source: 'system', code: 'station_offline', parameters });
    await advanceSeconds(400);
    expect(server.sentPushes[0].id).toBe(id);
    expect(server.sentMail).toEqual([]);
  });

  it('sends at most 10 messages an hour, and then one summary', async () => {
    const { server, addEvent, advanceSeconds } = await setUpEscalation();
    for (let index = 0; index < 15; index++) {
      addEvent();
      await advanceSeconds(7);
    }
    await advanceSeconds(3659 - 15 * 7);
    expect(server.sentMail).toHaveLength(10);
    expect(server.sentMail[9].text).toContain('Further alarms follow in a summary');
    await advanceSeconds(1);
    expect(server.sentMail).toHaveLength(11);
    expect(server.sentMail[10].text).toMatch(/^Headrace: 1\d critical alarms\n[^]*Alarm 15/);
  });

  it('loses and repeats nothing across restarts', async () => {
    const { server, addEvent, advanceSeconds } = await setUpEscalation();
    addEvent();
    await advanceSeconds(30);
    await server.restart(60_000);
    await advanceSeconds(1);
    expect(server.sentMail).toHaveLength(1);
    await server.restart();
    await advanceSeconds(200);
    expect(server.sentMail).toHaveLength(1);
    await advanceSeconds(700);
    expect(server.sentMail).toHaveLength(3);
  });

  it('does not repeat a message that was in flight during a restart', async () => {
    let finishSend;
    const send = vi.fn(() => new Promise(resolve => (finishSend = resolve)));
    const { server, addEvent, advanceSeconds } = await setUpEscalation({ mailSender: { send } });
    addEvent();
    await advanceSeconds(70);
    const restart = server.restart();
    setTimeout(finishSend, 50);
    await restart;
    await advanceSeconds(70);
    expect(send).toHaveBeenCalledOnce();
  });

  it('retries a failed message without counting it as one of the 3', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error('ECONNREFUSED'));
    const { addEvent, advanceSeconds } = await setUpEscalation({ mailSender: { send } });
    addEvent();
    await advanceSeconds(90);
    expect(send).toHaveBeenCalledTimes(2);
    await advanceSeconds(700);
    expect(send).toHaveBeenCalledTimes(4);
  });

  it('stops after 8 consecutive failures', async () => {
    const send = vi.fn().mockRejectedValue(new Error('ECONNREFUSED'));
    const options = { mailSender: { send }, logger: pino({ level: 'silent' }) };
    const { addEvent, advanceSeconds } = await setUpEscalation(options);
    addEvent();
    await advanceSeconds(7200);
    expect(send.mock.calls.filter(([{ text }]) => text.includes('Alarm 1'))).toHaveLength(8);
  });
});
