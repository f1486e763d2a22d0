import {
  LOCATION_MAXIMUM_AGE_MS,
  LOCATION_TIMEOUT_MS,
  type LocationService,
} from '../../src/platform/location';

export const browserLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
          }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: LOCATION_TIMEOUT_MS, maximumAge: LOCATION_MAXIMUM_AGE_MS },
      );
    }),
};
