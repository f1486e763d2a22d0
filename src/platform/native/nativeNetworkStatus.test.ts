import NetInfo from '@react-native-community/netinfo';
import { nativeNetworkStatus } from './nativeNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("disables the library's reachability probe", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeNetworkStatus.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
