import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { invalidateChats, useChats } from '../../api/chats';
import { useRequests } from '../../api/repairRequests';
import { useStations } from '../../api/stations';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SyncNotice } from '../../components/queue/SyncNotice';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';
import { RequestCard } from '../requests/RequestCard';
import { ChatCard } from './ChatCard';
import { useServiceCodeSheet } from './useServiceCodeSheet';

const MAX_REQUEST_COUNT = 5;

export function OperatorSupport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chats = useChats();
  const stations = useStations();
  const activeRequests = useRequests({ status: 'active' });
  const { serviceCodeSheet, askForServiceCode } = useServiceCodeSheet();
  const unservedStation = stations.data?.find(station => station.serviceOrganizationId === null);
  const hasNoStations = stations.data?.length === 0;
  // A station that was added or deleted on another tab changes the organizations.
  useFocusEffect(invalidateChats);
  return (
    <Screen
      title={t('common.tabs.Support')}
      onRefresh={() => Promise.all([chats.refetch(), stations.refetch(), activeRequests.refetch()])}
    >
      <SyncNotice query={chats} />
      <QueryView query={chats} hideCachedNotice skeleton={<Skeleton height={154} />}>
        {items => (
          <>
            <SectionLabel style={styles.label}>{t('chat.support.chat')}</SectionLabel>
            {items.map(chat => (
              <ChatCard key={chat.id} chat={chat} />
            ))}
          </>
        )}
      </QueryView>
      {unservedStation && (
        <Banner
          icon="link"
          tone="info"
          title={t('chat.support.unserved', { name: unservedStation.name })}
          message={t('chat.support.unservedMessage')}
          onPress={() => askForServiceCode(unservedStation)}
        />
      )}
      {hasNoStations && chats.data?.length === 0 && (
        <EmptyState
          icon="headset"
          title={t('chat.support.noStations')}
          message={t('chat.support.noStationsMessage')}
          action={{
            label: t('stations.add'),
            icon: 'plus',
            onPress: () => navigation.navigate('StationForm'),
          }}
        />
      )}
      {!hasNoStations && (
        <>
          <SectionLabel style={styles.label}>{t('chat.support.service')}</SectionLabel>
          <ListGroup>
            <ListRow
              icon="screwdriver-wrench"
              tone="warning"
              title={t('chat.support.requests')}
              subtitle={t('chat.support.requestsDetail')}
              onPress={() => navigation.navigate('RequestList')}
            />
            <ListRow
              icon="building"
              tone="info"
              title={t('chat.companies.title')}
              subtitle={t('chat.companies.detail')}
              onPress={() => navigation.navigate('ServiceOrganizations')}
            />
          </ListGroup>
        </>
      )}
      {activeRequests.data?.length ? (
        <SectionLabel style={styles.label}>{t('requests.filters.active')}</SectionLabel>
      ) : null}
      {activeRequests.data?.slice(0, MAX_REQUEST_COUNT).map(request => (
        <RequestCard key={request.id} request={request} />
      ))}
      {serviceCodeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
