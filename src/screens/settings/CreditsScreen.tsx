import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';

const CREDITS = [
  { use: 'weather', icon: 'cloud-sun-rain', name: 'Open-Meteo', url: 'https://open-meteo.com' },
  {
    use: 'land',
    icon: 'earth-asia',
    name: 'Natural Earth',
    url: 'https://www.naturalearthdata.com',
  },
  { use: 'cities', icon: 'city', name: 'GeoNames', url: 'https://www.geonames.org' },
  { use: 'map', icon: 'map', name: 'Leaflet', url: 'https://leafletjs.com' },
  { use: 'icons', icon: 'icons', name: 'Font Awesome Free', url: 'https://fontawesome.com' },
  { use: 'font', icon: 'font', name: 'Poppins', url: 'https://github.com/itfoundry/Poppins' },
] as const;

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')} onBack={navigation.goBack}>
      <ListGroup>
        {CREDITS.map(({ use, icon, name, url }) => (
          <ListRow
            key={use}
            icon={icon}
            title={name}
            subtitle={t(`settings.credits.${use}`)}
            trailing={<Icon name="arrow-up-right-from-square" size={12} color="tertiary" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
