import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { SelectionSheet } from '../../components/SelectionSheet';
import { Text } from '../../components/Text';
import { usePreferencesStore } from '../../store/preferences';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/tokens';
import { findCountry, getCountryOptions } from './countries';

interface CountryCodeButtonProps {
  region: string;
  onChange: (region: string) => void;
}

export function CountryCodeButton({ region, onChange }: CountryCodeButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = usePreferencesStore(state => state.language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useMemo(() => getCountryOptions(language, region), [language, region]);
  const country = findCountry(region);
  return (
    <>
      <PressableScale
        aria-label={t('signIn.countryCodeValue', {
          country: country?.[language],
          callingCode: country?.callingCode,
        })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text variant="captionStrong" color="secondary">
          {region}
        </Text>
        <Text variant="heading">+{country?.callingCode}</Text>
        <Icon name="chevron-down" size={10} color="secondary" />
        <View style={styles.divider} />
      </PressableScale>
      <SelectionSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('signIn.countryCode')}
        options={options}
        value={region}
        onSelect={onChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
  divider: { width: 1, height: 24, marginHorizontal: spacing.xs, backgroundColor: colors.track },
}));
