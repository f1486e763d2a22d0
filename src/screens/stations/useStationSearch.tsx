import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStations } from '../../api/stations';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { sizes } from '../../theme/tokens';

const MAX_STATIONS_WITHOUT_SEARCH = 8;

/** The stations that match the search. Render `searchField` above their `PagedList`. */
export function useStationSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useStations(search);
  const stations = query.data ?? [];
  const hasSearch =
    stations.length > MAX_STATIONS_WITHOUT_SEARCH || searchText !== '' || search !== '';
  const searchField = hasSearch && (
    <View style={styles.search}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('stations.search')}
      />
    </View>
  );
  return { query, stations, search, searchField, clearSearch: () => setSearchText('') };
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.cardGap },
});
