import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Station } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Notice } from '../../components/Notice';
import { useAuthenticationStore } from '../../store/authentication';

export function MissingHeadNotice({ station }: { station: Station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAuthenticationStore(state => state.user?.id === station.ownerId);
  if (!isOwner) return <Notice tone="info" message={t('history.missingHead.readerMessage')} />;
  return (
    <Banner
      icon="gauge-high"
      tone="info"
      title={t('history.missingHead.title')}
      message={t('history.missingHead.message')}
      onPress={() => navigation.navigate('StationForm', { stationId: station.id })}
    />
  );
}
