import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useInputBoxStyles } from './useInputBoxStyles';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder?: string;
}

export const SearchField = memo(function SearchField({
  value,
  onChangeText,
  placeholder,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const label = placeholder ?? t('components.search');
  return (
    <View style={[boxStyles.box, styles.box]}>
      <Icon name="magnifying-glass" size={14} color="tertiary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="xmark"
          variant="plain"
          label={t('components.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ box: { gap: spacing.md, paddingRight: 0 } });
