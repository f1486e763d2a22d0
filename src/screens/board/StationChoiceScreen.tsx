import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStations } from '../../api/stations';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { formatQuantity } from '../../format/quantities';
import type { StackScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';

/** The first step of an order without a request. */
export function StationChoiceScreen({ navigation }: StackScreenProps<'OrderStationChoice'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useStations(search);
  return (
    <Screen
      title={t('board.newOrder')}
      subtitle={t('board.form.chooseStation')}
      onBack={navigation.goBack}
      scroll={false}
    >
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('stations.search')}
        />
      </View>
      <PagedList
        query={query}
        items={query.data ?? []}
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
              trailing={item.worstAlarmLevel && <AlarmLevelBadge level={item.worstAlarmLevel} />}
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
