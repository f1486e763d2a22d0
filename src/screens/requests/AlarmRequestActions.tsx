import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationEvent } from '../../api/events';
import { useRequests, type RepairRequest } from '../../api/repairRequests';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { joinLabels } from '../../format/joinLabels';
import { useQueueItems } from '../../offline/offlineQueue';
import { describeRefusal } from '../../offline/queueItems';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';
import { getStatusBadge, KIND_ICONS, selectQueuedRequests } from './requestDisplay';

/** The alarm's open or queued request, or else the owner's buttons that create one. */
export function AlarmRequestActions({ event }: { event: StationEvent }) {
  const role = useAuthenticationStore(state => state.user?.role);
  // A technician cannot list requests.
  return role === 'technician' ? null : <Actions event={event} canCreate={role === 'operator'} />;
}

function Actions({ event, canCreate }: { event: StationEvent; canCreate: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRequests({ eventId: event.id, status: 'active' }).data?.[0];
  const queuedItem = selectQueuedRequests(useQueueItems()).find(
    item => item.body.eventId === event.id,
  );
  const openForm = (kind: RepairRequest['kind']) =>
    navigation.navigate('RepairRequestForm', {
      stationId: event.stationId,
      unitId: event.unitId,
      eventId: event.id,
      kind,
    });

  if (request) {
    return (
      <Banner
        icon={KIND_ICONS[request.kind]}
        tone="info"
        title={t('requests.alreadyReported')}
        message={joinLabels(t(`requests.kinds.${request.kind}`), getStatusBadge(request).label)}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    );
  }
  if (queuedItem) {
    return (
      <Banner
        icon="cloud-arrow-up"
        tone={queuedItem.refusal ? 'critical' : 'warning'}
        title={t(`requests.kinds.${queuedItem.body.kind ?? 'repair'}`)}
        message={
          queuedItem.refusal ? describeRefusal(queuedItem.refusal.reason) : t('orders.unsent')
        }
        onPress={() => navigation.navigate('RequestList')}
      />
    );
  }
  if (!canCreate) return null;
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant="outline"
        label={t('requests.actions.repair')}
        onPress={() => openForm('repair')}
        style={styles.action}
      />
      <Button
        size="small"
        variant="outline"
        label={t('requests.actions.diagnosis')}
        onPress={() => openForm('diagnosis')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
