import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { formatQuantity } from '../../format/quantities';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { StationListEmptyState } from '../stations/StationListEmptyState';
import { useStationSearch } from '../stations/useStationSearch';

/** The first step of an order without a request. */
export function StationChoiceScreen({ navigation }: StackScreenProps<'OrderStationChoice'>) {
  const { t } = useTranslation();
  const { query, stations, search, searchField, clearSearch } = useStationSearch();
  return (
    <Screen
      title={t('board.newOrder')}
      subtitle={t('board.form.chooseStation')}
      onBack={navigation.goBack}
      scroll={false}
    >
      {searchField}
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
          <StationListEmptyState search={search} onClearSearch={clearSearch} onAdd={undefined} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
