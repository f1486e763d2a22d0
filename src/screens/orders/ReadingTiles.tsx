import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { StatTile } from '../../components/StatTile';
import { SITE_READING_UNITS } from '../../format/siteReadings';
import { spacing } from '../../theme/tokens';

export function ReadingTiles({ readings }: { readings: Schemas['SiteReading'][] }) {
  const { t } = useTranslation();
  if (readings.length === 0) return null;
  return (
    <View style={styles.grid}>
      {readings.map(({ code, value }) => (
        <View key={code} style={styles.cell}>
          <StatTile
            label={t(`orders.readingNames.${code}`)}
            value={String(value)}
            unit={SITE_READING_UNITS[code]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexBasis: '40%', flexGrow: 1 },
});
