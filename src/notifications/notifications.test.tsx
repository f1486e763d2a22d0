import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createUser } from '../../test/factories';
import { createFakeNotifications } from '../../test/fakeNotifications';
import { createFakePlatform } from '../../test/fakePlatform';
import { renderScreen, startTestApp } from '../../test/testApp';
import { useLiveStations } from '../api/realtime/subscriptions';
import { signOut } from '../api/session';
import { retainAppServices, verifyBackgroundConnection } from '../appServices';
import { getDeviceZone } from '../format/times';
import { updatePreferences } from '../store/preferences';
import { NotificationHost } from './NotificationHost';

const alarm = {
  id: 'n1',
  level: 'critical',
  category: 'alarm',
  title: 'Stone Creek',
  body: 'Trip',
};
const ALARM_MESSAGE = { type: 'notification.new', notification: alarm };

const listMessages = (server, type) => server.messages.filter(message => message.type === type);
const waitForConfirmations = (server, count) =>
  waitFor(() => expect(listMessages(server, 'notification.confirm')).toHaveLength(count));

afterEach(() => {
  AppState.currentState = 'active';
  focusManager.setFocused(undefined);
});

describe('delivery', () => {
  it('displays a repeated notification once, and confirms it each time', async () => {
    const { server, platform } = await startTestApp();
    server.publishMessage(ALARM_MESSAGE);
    server.publishMessage(ALARM_MESSAGE);
    await waitForConfirmations(server, 2);
    expect(platform.notifications.displayed).toEqual([alarm]);
  });

  it.each([{ permission: 'denied' }, { isCriticalChannelBlocked: true }])(
    'reports an alarm as not displayed with status %j',
    async status => {
      const services = { notifications: createFakeNotifications(status) };
      const { server } = await startTestApp({ services });
      server.publishMessage(ALARM_MESSAGE);
      await waitForConfirmations(server, 1);
      expect(listMessages(server, 'notification.confirm')[0].displayed).toBe(false);
    },
  );

  it('does not confirm a notification whose display failed, and handles the next', async () => {
    const { server, platform } = await startTestApp();
    jest.spyOn(platform.notifications, 'displayNotification').mockRejectedValueOnce(new Error());
    server.publishMessage(ALARM_MESSAGE);
    server.publishMessage({ ...ALARM_MESSAGE, notification: { ...alarm, id: 'n2' } });
    await waitForConfirmations(server, 1);
    expect(listMessages(server, 'notification.confirm')[0].id).toBe('n2');
  });

  it('removes the pushClientId, the notifications and the background service at sign-out', async () => {
    const { server, platform } = await startTestApp();
    server.publishMessage(ALARM_MESSAGE);
    await waitForConfirmations(server, 1);
    const [{ pushClientId }] = listMessages(server, 'notifications.start');
    expect(platform.items.get('pushClientId')).toBe(pushClientId);
    expect(platform.notifications.isBackgroundConnectionRunning).toBe(true);

    await signOut();
    expect(platform.items.has('pushClientId')).toBe(false);
    expect(platform.notifications).toMatchObject({
      displayed: [],
      isBackgroundConnectionRunning: false,
    });
  });

  it('receives no live values in the background', async () => {
    const { server } = await renderScreen(() => void useLiveStations(['s1']));
    const getStationIds = () => listMessages(server, 'subscribe').at(-1).stationIds;
    await waitFor(() => expect(getStationIds()).toEqual(['s1']));
    focusManager.setFocused(false);
    await waitFor(() => expect(getStationIds()).toEqual([]));
    focusManager.setFocused(true);
    await waitFor(() => expect(getStationIds()).toEqual(['s1']));
  });

  it('keeps the services running until the last caller releases them', () => {
    const platform = createFakePlatform();
    const getSecret = jest.spyOn(platform.keychain, 'getSecret');
    const releaseScreen = retainAppServices(platform);
    const releaseService = retainAppServices(platform);
    releaseScreen();
    retainAppServices(platform)();
    expect(getSecret).toHaveBeenCalledTimes(1);
    releaseService();
    retainAppServices(platform)();
    expect(getSecret).toHaveBeenCalledTimes(2);
  });
});

describe('connection check', () => {
  it('connects and starts the background service in a new process without a screen', async () => {
    const { server, platform, stopServices } = await startTestApp();
    await waitFor(() => expect(listMessages(server, 'notifications.start')).toHaveLength(1));
    stopServices();
    AppState.currentState = 'background';
    const notifications = createFakeNotifications();

    await verifyBackgroundConnection({ ...platform, notifications });
    expect(listMessages(server, 'notifications.start')).toHaveLength(2);
    expect(notifications.isBackgroundConnectionRunning).toBe(true);
  });

  it('ends the checks when nobody is signed in', async () => {
    const platform = createFakePlatform();
    platform.notifications.isBackgroundConnectionRunning = true;
    await verifyBackgroundConnection(platform);
    expect(platform.notifications.isBackgroundConnectionRunning).toBe(false);
  });

  it('keeps the checks when the keychain is unreadable', async () => {
    const platform = createFakePlatform();
    platform.notifications.isBackgroundConnectionRunning = true;
    jest.spyOn(platform.keychain, 'getSecret').mockRejectedValueOnce(new Error('Keystore busy'));
    await verifyBackgroundConnection(platform);
    expect(platform.notifications.isBackgroundConnectionRunning).toBe(true);
  });
});

describe('language and time zone', () => {
  async function startWithUser(overrides) {
    const user = createUser(overrides);
    const routes = { 'PATCH /me': ({ body }) => Object.assign(user, body) };
    return { user, ...(await startTestApp({ user, routes })) };
  }

  it("sends the phone's zone and a changed language", async () => {
    const { user } = await startWithUser({ timeZone: 'Antarctica/Troll' });
    updatePreferences({ language: 'zh' });
    await waitFor(() =>
      expect(user).toMatchObject({ language: 'zh', timeZone: getDeviceZone().timeZone }),
    );
  });

  it('leaves them to the other phone while in the background', async () => {
    AppState.currentState = 'background';
    const { server, user } = await startWithUser({ language: 'zh' });
    await waitFor(() => expect(server.listRequests('GET /me')).toHaveLength(1));
    expect(server.listRequests('PATCH /me')).toEqual([]);
    focusManager.setFocused(true);
    await waitFor(() => expect(user.language).toBe('en'));
  });
});

describe('permission', () => {
  it('explains first, and starts the background service once it is granted', async () => {
    const notifications = createFakeNotifications({ permission: 'undetermined' });
    await renderScreen(() => <NotificationHost role="operator" />, { services: { notifications } });
    const allowButton = await screen.findByRole('button', { name: 'Allow notifications' });
    expect(notifications.isBackgroundConnectionRunning).toBe(false);
    fireEvent.press(allowButton);
    await waitFor(() => expect(notifications.isBackgroundConnectionRunning).toBe(true));
  });

  it('asks for the battery exemption on a phone that needs no notification permission', async () => {
    const notifications = createFakeNotifications({ backgroundConnection: 'restricted' });
    await renderScreen(() => <NotificationHost role="operator" />, { services: { notifications } });
    fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
    await waitFor(() => expect(notifications.openBatterySettings).toHaveBeenCalledTimes(1));
  });
});
