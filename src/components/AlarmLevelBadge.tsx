import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const ICONS = {
  info: 'circle-info',
  warning: 'triangle-exclamation',
  critical: 'circle-exclamation',
} as const;

export function AlarmLevelBadge({ level }: { level: keyof typeof ICONS }) {
  const { t } = useTranslation();
  return <Badge label={t(`components.alarmLevels.${level}`)} tone={level} icon={ICONS[level]} />;
}
