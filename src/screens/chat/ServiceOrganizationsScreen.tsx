import { useTranslation } from 'react-i18next';
import { useStations } from '../../api/stations';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useServiceCodeSheet } from './useServiceCodeSheet';

export function ServiceOrganizationsScreen({
  navigation,
}: StackScreenProps<'ServiceOrganizations'>) {
  const { t } = useTranslation();
  const query = useStations();
  const { serviceCodeSheet, askForServiceCode } = useServiceCodeSheet();
  return (
    <Screen title={t('chat.companies.title')} onBack={navigation.goBack} scroll={false}>
      <PagedList
        query={query}
        items={query.data ?? []}
        header={<Text color="secondary">{t('chat.companies.explanation')}</Text>}
        renderItem={({ item: station }) => (
          <Card>
            <ListRow
              icon={station.serviceOrganizationId ? 'building' : 'link'}
              tone={station.serviceOrganizationId ? 'success' : 'warning'}
              title={station.name}
              subtitle={station.serviceOrganizationName ?? t('chat.companies.none')}
              onPress={() => askForServiceCode(station)}
            />
          </Card>
        )}
        skeleton={[0, 1, 2].map(key => (
          <Skeleton key={key} height={82} />
        ))}
        empty={
          <EmptyState
            icon="water"
            title={t('chat.support.noStations')}
            message={t('chat.support.noStationsMessage')}
            action={{
              label: t('stations.add'),
              icon: 'plus',
              onPress: () => navigation.navigate('StationForm'),
            }}
          />
        }
      />
      {serviceCodeSheet}
    </Screen>
  );
}
