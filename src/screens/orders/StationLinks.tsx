import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatNumber } from '../../format/quantities';
import { openLink } from './openLink';
import { createMapsUrl } from './orderDisplay';

export function StationLinks({ order: { station, stationId } }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="map-location-dot"
        tone="water"
        title={t('orders.openInMaps')}
        subtitle={`${formatNumber(station.lat, 4)}, ${formatNumber(station.lon, 4)}`}
        onPress={() => openLink(createMapsUrl(station, Platform.OS))}
      />
      <ListRow
        icon="bolt"
        tone="success"
        title={t('orders.liveValues')}
        subtitle={t('orders.liveValuesHint')}
        onPress={() => navigation.navigate('Dashboard', { stationId })}
      />
    </ListGroup>
  );
}
