import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStations } from '../../api/stations';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { formatQuantity } from '../../format/quantities';
import type { StackScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';

const MAX_STATIONS_WITHOUT_SEARCH = 8;

/** The first step of an order without a request. */
export function StationChoiceScreen({ navigation }: StackScreenProps<'OrderStationChoice'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useStations(search);
  const stations = query.data ?? [];
  const hasSearch =
    stations.length > MAX_STATIONS_WITHOUT_SEARCH || searchText !== '' || search !== '';
  return (
    <Screen
      title={t('board.newOrder')}
      subtitle={t('board.form.chooseStation')}
      onBack={navigation.goBack}
      scroll={false}
    >
      {hasSearch && (
        <View style={styles.search}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('stations.search')}
          />
        </View>
      )}
      <PagedList
        query={query}
        items={stations}
        renderItem={({ item }) => (
          <Card
            style={styles.card}
            onPress={() => navigation.replace('OrderForm', { stationId: item.id })}
          >
            <ListRow
              icon="water"
              tone="water"
              title={item.name}
              subtitle={formatQuantity('power', item.ratedKw)}
              trailing={
                item.worstAlarmLevel ? (
                  <AlarmLevelBadge level={item.worstAlarmLevel} />
                ) : (
                  <Icon name="chevron-right" size={12} color="tertiary" />
                )
              }
            />
          </Card>
        )}
        skeleton={[0, 1, 2, 3].map(index => (
          <Skeleton key={index} height={66} />
        ))}
        empty={
          search === '' ? (
            <EmptyState
              icon="water"
              title={t('stations.emptyServed.title')}
              message={t('stations.emptyServed.message')}
            />
          ) : (
            <EmptyState
              icon="magnifying-glass"
              tone="neutral"
              title={t('components.noMatches', { search })}
              action={{ label: t('components.clearSearch'), onPress: () => setSearchText('') }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.cardGap },
  card: { paddingVertical: spacing.sm },
});
