import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/platformServices';
import { usePreferencesStore } from './store/preferences';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps) {
  const theme = usePreferencesStore(state => state.theme);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider preference={theme}>{children}</ThemeProvider>
          </QueryClientProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
