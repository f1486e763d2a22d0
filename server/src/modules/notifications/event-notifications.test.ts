import { describe, expect, it } from 'vitest';
import { setUpNotifications } from '../../../test/test-notifications.js';
import { truncateText } from './localized-text.js';
import { notifyUser } from './notify-user.js';
import { escalations, notifications } from './tables.js';

const PREFERENCES_PATH = '/me/notification-preferences';
const RULE_EVENT = {
  source: 'rule',
  code: 'rule_triggered',
  parameters: { metric: 'temp', op: 'gt', value: 75.04, threshold: 70, backfilled: false },
};

const listLevels = server => server.sentPushes.map(push => push.level);

describe('station events', () => {
  it('pushes a critical alarm to the owner, with its screen', async () => {
    const { server, operator, station, addEvent } = await setUpNotifications();
    const event = addEvent({ ...RULE_EVENT, unitId: station.units[0].id });
    expect(server.sentPushes).toEqual([
      {
        userId: operator.user.id,
        id: event.id,
        level: 'critical',
        category: 'alarm',
        title: 'Critical: Stone Creek · Unit 1',
        body: 'Temperature is 75.04 °C, above 70 °C.',
        target: { screen: 'alarm', stationId: station.id, eventId: event.id },
      },
    ]);
  });

  it("writes in the owner's language", async () => {
    const { server, operator, addEvent } = await setUpNotifications();
    await operator.patch('/me', { language: 'zh' });
    addEvent(RULE_EVENT);
    expect(server.sentPushes[0].body).toBe('温度为 75.04 °C，高于 70 °C。');
  });

  it.each(['rule_triggered', 'constructor'])("keeps a device's text for code %s", async code => {
    const { server, addEvent } = await setUpNotifications();
    addEvent({ code, text: 'Bearing hot' });
    expect(server.sentPushes[0].body).toBe('Bearing hot');
  });

  it('pushes neither an info event nor a backfilled excursion', async () => {
    const { server, addEvent } = await setUpNotifications();
    addEvent({ level: 'info' });
    addEvent({ ...RULE_EVENT, parameters: { ...RULE_EVENT.parameters, backfilled: true } });
    expect(server.sentPushes).toEqual([]);
  });

  it.each([
    ['2026-06-01T15:30:00Z', '22:00', '07:00', ['critical']],
    ['2026-06-01T14:00:00Z', '22:00', '07:00', ['critical']],
    ['2026-06-01T22:59:00Z', '22:00', '07:00', ['critical']],
    ['2026-06-01T23:00:00Z', '22:00', '07:00', ['critical', 'warning']],
    ['2026-06-01T04:30:00Z', '12:00', '14:00', ['critical']],
    ['2026-06-01T15:30:00Z', '12:00', '14:00', ['critical', 'warning']],
  ])('at %s, quiet %s to %s in Asia/Shanghai, pushes %j', async (startTime, start, end, levels) => {
    const { server, operator, addEvent } = await setUpNotifications({ startTime });
    await operator.patch('/me', { timeZone: 'Asia/Shanghai' });
    await operator.patch(PREFERENCES_PATH, {
      quietHoursEnabled: true,
      quietHoursStart: start,
      quietHoursEnd: end,
    });
    for (const level of ['critical', 'warning', 'info']) addEvent({ level });
    expect(listLevels(server)).toEqual(levels);
  });

  it('pushes critical alarms while warnings are switched off', async () => {
    const { server, operator, addEvent } = await setUpNotifications();
    await operator.patch(PREFERENCES_PATH, { warningsEnabled: false });
    addEvent({ level: 'warning' });
    addEvent();
    expect(listLevels(server)).toEqual(['critical']);
  });

  it('groups by level from the 11th notification in 10 minutes', async () => {
    const { server, station, addEvent } = await setUpNotifications();
    for (let index = 0; index < 12; index++) addEvent({ level: 'warning' });
    addEvent();
    expect(server.sentPushes.map(push => push.groupId)).toEqual([
      ...Array(10).fill(undefined),
      ...['warning', 'warning', 'critical'].map(level => `${station.id}:${level}`),
    ]);
    expect(server.sentPushes[11].title).toBe('Stone Creek: 12 alarms in 10 minutes');

    server.clock.advance(600_000);
    addEvent();
    expect(server.sentPushes.at(-1).groupId).toBeUndefined();
  });

  it('stores the notification and the escalation before the event commits', async () => {
    const { server, addEvent } = await setUpNotifications({ pushSender: undefined });
    const { database, domainEvents } = server.context;
    let stateInListener;
    domainEvents.on('event.created', () => {
      stateInListener = {
        isInTransaction: database.$client.inTransaction,
        rowCounts: [notifications, escalations].map(
          table => database.select().from(table).all().length,
        ),
      };
    });
    addEvent();
    expect(stateInListener).toEqual({ isInTransaction: true, rowCounts: [1, 1] });
  });
});

describe('other categories', () => {
  it.each([
    ['order', 'ordersEnabled'],
    ['chat', 'chatEnabled'],
    ['news', 'newsEnabled'],
  ])('sends %s unless %s is off or it is quiet', async (category, switchName) => {
    const { server, operator } = await setUpNotifications({ startTime: '2026-06-01T23:00:00Z' });
    const input = { userId: operator.user.id, level: 'info', title: 'A', body: 'B', category };
    const sendWithId = id => notifyUser(server.context, { ...input, id });
    sendWithId('default');
    await operator.patch(PREFERENCES_PATH, { [switchName]: false });
    sendWithId('off');
    await operator.patch(PREFERENCES_PATH, { [switchName]: true, quietHoursEnabled: true });
    sendWithId('quiet');
    expect(server.sentPushes.map(push => push.id)).toEqual(['default']);
  });

  it('truncates a long text without splitting a character', () => {
    expect(truncateText('ab👨‍👩‍👧cd', 6)).toBe('ab…');
  });
});

describe('preferences', () => {
  it('has escalation on by default, and keeps changes across a restart', async () => {
    const { server, operator } = await setUpNotifications();
    await operator.patch(PREFERENCES_PATH, { newsEnabled: false });
    await server.restart();
    expect((await operator.get(PREFERENCES_PATH)).body).toMatchObject({
      newsEnabled: false,
      escalationEnabled: true,
      escalationChannel: 'email',
    });
  });

  it.each([
    [{ criticalEnabled: false }, 'validation_failed'],
    [{ quietHoursStart: '24:00' }, 'validation_failed'],
    [{ quietHoursStart: '07:00' }, 'quiet_hours_empty'],
  ])('refuses %j and saves nothing', async (changes, code) => {
    const { operator } = await setUpNotifications();
    const response = await operator.patch(PREFERENCES_PATH, { ...changes, newsEnabled: false });
    expect(response.body.code).toBe(code);
    expect((await operator.get(PREFERENCES_PATH)).body.newsEnabled).toBe(true);
  });
});
