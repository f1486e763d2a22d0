import { useEffect } from 'react';
import { navigationRef } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { openTarget } from './openTarget';

/** Subscribes once the navigator is ready. Until then the platform holds a tap back. */
export function useNotificationTaps(): void {
  const { notifications } = usePlatform();
  useEffect(() => {
    let unsubscribeTaps: (() => void) | undefined;
    const subscribeToTaps = () => (unsubscribeTaps ??= notifications.subscribeToTaps(openTarget));
    if (navigationRef.isReady()) subscribeToTaps();
    const unsubscribeReady = navigationRef.addListener('ready', subscribeToTaps);
    return () => {
      unsubscribeReady();
      unsubscribeTaps?.();
    };
  }, [notifications]);
}
