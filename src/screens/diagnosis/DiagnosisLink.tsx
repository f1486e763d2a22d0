import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function DiagnosisLink({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="magnifying-glass-chart"
        tone="info"
        title={t('diagnosis.link.title')}
        subtitle={t('diagnosis.link.subtitle')}
        onPress={() => navigation.navigate('Diagnosis', { eventId })}
      />
    </ListGroup>
  );
}
