import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesSearch } from '../format/searchText';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectionOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectionSheetProps<Value> extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  options: readonly SelectionOption<Value>[];
  value: Value | null | undefined;
  /** `onClose` is called after it. */
  onSelect: (value: Value) => void;
}

/** Picks one option. A long list is searchable and virtualized. */
export function SelectionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheet
}: SelectionSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const renderOption = (option: SelectionOption<Value>) => (
    <PressableScale
      role="radio"
      aria-checked={option.value === value}
      onPress={() => {
        onSelect(option.value);
        sheet.onClose();
      }}
      style={styles.option}
    >
      <View style={styles.text}>
        <Text variant={option.value === value ? 'heading' : 'bodyLarge'}>{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="secondary">
            {option.description}
          </Text>
        ) : null}
      </View>
      {option.value === value && <Icon name="circle-check" size={18} color="success" />}
    </PressableScale>
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <View role="radiogroup">
          {options.map(option => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} scroll={false} onHidden={() => setSearch('')}>
      <SearchField value={search} onChangeText={setSearch} />
      <FlashList
        data={options.filter(option =>
          matchesSearch(`${option.label} ${option.description ?? ''}`, search),
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="secondary" align="center">
            {t('components.noMatches', { search })}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
