import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFreshness, type FreshnessSource } from '../format/freshness';
import type { Zone } from '../format/times';
import { useFreshness } from '../format/useFreshness';
import { useServerClock } from '../store/serverClock';
import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';
import { Text } from './Text';

/** The connection dot with "Live · 2 s ago". Only this component re-renders on clock ticks. */
export function FreshnessLabel({ source }: { source: FreshnessSource & Zone }) {
  // Subscribes to language changes, which `formatFreshness` depends on.
  useTranslation();
  const { colors } = useTheme();
  const freshness = useFreshness(source);
  const text = useServerClock(now => formatFreshness(freshness, source, now));
  const dotColors =
    freshness === 'live'
      ? { borderColor: colors.brand, backgroundColor: colors.brand }
      : { borderColor: colors.tertiary };
  return (
    <View style={styles.row}>
      <View style={[styles.dot, dotColors]} />
      <Text variant="caption" color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radii.full },
  text: { flexShrink: 1 },
});
