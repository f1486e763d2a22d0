import { useLayoutEffect } from 'react';
import { AppProviders } from './AppProviders';
import { retainAppServices } from './appServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/platformServices';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';

export function App({ platform }: { platform: PlatformServices }) {
  // A layout effect applies the stored theme and language before the first frame.
  useLayoutEffect(() => retainAppServices(platform), [platform]);
  return (
    <AppProviders platform={platform}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
