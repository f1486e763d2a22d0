import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { StationListEmptyState } from '../stations/StationListEmptyState';
import { useStationSearch } from '../stations/useStationSearch';
import { useServiceCodeSheet } from './useServiceCodeSheet';

export function ServiceOrganizationsScreen({
  navigation,
}: StackScreenProps<'ServiceOrganizations'>) {
  const { t } = useTranslation();
  const { query, stations, search, searchField, clearSearch } = useStationSearch();
  const { serviceCodeSheet, askForServiceCode } = useServiceCodeSheet();
  return (
    <Screen title={t('chat.companies.title')} onBack={navigation.goBack} scroll={false}>
      {searchField}
      <PagedList
        query={query}
        items={stations}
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
          <StationListEmptyState
            search={search}
            onClearSearch={clearSearch}
            onAdd={() => navigation.navigate('StationForm')}
          />
        }
      />
      {serviceCodeSheet}
    </Screen>
  );
}
