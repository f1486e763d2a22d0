import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatAge, MINUTE_MS } from '../../format/times';
import { useServerClock } from '../../store/serverClock';

interface AgeLabelProps {
  instant: string;
  /** Says "Opened 3 min ago", where a status beside it would seem to own the age. */
  isQualified?: boolean;
}

/** "3 min ago". Only this label re-renders on clock ticks. */
export function AgeLabel({ instant, isQualified }: AgeLabelProps) {
  const { t } = useTranslation();
  const age = useServerClock(now =>
    now - Date.parse(instant) < MINUTE_MS ? t('format.justNow') : formatAge(instant, now),
  );
  return (
    <Text variant="caption" color="secondary">
      {isQualified ? t('requests.openedAge', { age }) : age}
    </Text>
  );
}
