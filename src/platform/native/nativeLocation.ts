import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  LOCATION_MAXIMUM_AGE_MS,
  LOCATION_TIMEOUT_MS,
  type LocationResult,
  type LocationService,
} from '../location';

type PermissionStatus = 'granted' | 'denied' | 'unavailable';

async function requestAndroidPermission(): Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Android 12 and later require both in one request, and the user may grant only the coarse one.
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

async function requestIosPermission(): Promise<PermissionStatus> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  if (result === 'disabled') return 'unavailable';
  return result === 'granted' ? 'granted' : 'denied';
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
        }),
      () => resolve({ status: 'unavailable' }),
      {
        enableHighAccuracy: true,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: LOCATION_MAXIMUM_AGE_MS,
        // Many phones in the field have no Google Play services.
        forceLocationManager: true,
      },
    );
  });
}

export const nativeLocation: LocationService = {
  async getCurrentPosition() {
    const request = Platform.OS === 'android' ? requestAndroidPermission() : requestIosPermission();
    // Android rejects the request when the activity is no longer in the foreground.
    const status = await request.catch(() => 'unavailable' as const);
    return status === 'granted' ? readPosition() : { status };
  },
};
