import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollLockContext } from '../../components/ScrollLockContext';
import { mapHtml } from '../../map/mapHtml.generated';
import type { MapCommand, MapEvent } from '../../map/mapMessages';
import { usePlatform } from '../../platform/PlatformContext';
import type { WebViewHandle } from '../../platform/webView';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import type { Coordinates } from './coordinates';

export const MAP_HEIGHT = 220;

interface PinMapProps {
  pin: Coordinates | null;
  onPinMove(coordinates: Coordinates): void;
}

function sendCommand(webView: WebViewHandle | null, command: MapCommand) {
  webView?.postMessage(JSON.stringify(command));
}

export function PinMap({ pin, onPinMove }: PinMapProps) {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const setScrollLocked = useContext(ScrollLockContext);
  const webViewRef = useRef<WebViewHandle>(null);
  // A count, because the system can reload the page, which then needs its state again.
  const [loadCount, setLoadCount] = useState(0);
  const lat = pin?.lat;
  const lon = pin?.lon;

  useEffect(() => {
    if (loadCount === 0) return;
    sendCommand(webViewRef.current, {
      type: 'colors.set',
      colors: {
        water: tints.water,
        land: colors.card,
        label: colors.secondary,
        pin: colors.success,
      },
    });
  }, [loadCount, colors, tints]);

  useEffect(() => {
    if (loadCount === 0 || lat === undefined || lon === undefined) return;
    sendCommand(webViewRef.current, { type: 'pin.set', lat, lon });
  }, [loadCount, lat, lon]);

  function handleMessage(data: string) {
    const event: MapEvent = JSON.parse(data);
    if (event.type === 'ready') setLoadCount(count => count + 1);
    else onPinMove({ lat: event.lat, lon: event.lon });
  }

  return (
    <View
      style={styles.frame}
      onTouchStart={() => setScrollLocked(true)}
      onTouchEnd={() => setScrollLocked(false)}
      onTouchCancel={() => setScrollLocked(false)}
    >
      <WebView
        ref={webViewRef}
        html={mapHtml}
        accessibilityLabel={t('stationForm.location.map')}
        onMessage={handleMessage}
        style={loadCount === 0 && styles.loading}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tints.water,
  },
  // A web view is white until its page has the theme's colours.
  loading: { opacity: 0 },
}));
