import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { nativeLocation } from './nativeLocation';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 28.1, longitude: 119.6, accuracy: 12 } }),
  ),
}));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('the approximate permission suffices, and Play services are not used', async () => {
    requestMultiple.mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await nativeLocation.getCurrentPosition()).toEqual({
      status: 'located',
      position: { lat: 28.1, lon: 119.6, accuracyM: 12 },
    });
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].forceLocationManager).toBe(true);
  });

  test('a permanent refusal is denied', async () => {
    requestMultiple.mockResolvedValueOnce({ [ACCESS_FINE_LOCATION]: 'never_ask_again' });
    expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  test('a request without an activity is unavailable', async () => {
    requestMultiple.mockRejectedValueOnce(new Error('Not attached to an Activity'));
    expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['granted', 'located'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'unavailable'],
  ])('the authorization %s gives the status %s', async (authorization, status) => {
    Geolocation.requestAuthorization.mockResolvedValueOnce(authorization);
    expect(await nativeLocation.getCurrentPosition()).toMatchObject({ status });
  });

  test('a timeout is unavailable', async () => {
    Geolocation.requestAuthorization.mockResolvedValueOnce('granted');
    Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) => onError({ code: 3 }));
    expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });
});
