import { useTranslation } from 'react-i18next';
import type { Schemas, Station } from '../../api/types';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { compareUnits } from './discoveredUnits';

const UNIT_GROUPS = [
  { group: 'kept', icon: 'check', tone: 'success' },
  { group: 'added', icon: 'plus', tone: 'info' },
  { group: 'removed', icon: 'minus', tone: 'critical' },
] as const;

interface ReplaceGatewaySheetProps {
  visible: boolean;
  station: Station;
  discovery: Schemas['Discovery'];
  loading: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ReplaceGatewaySheet({ station, discovery, ...sheet }: ReplaceGatewaySheetProps) {
  const { t } = useTranslation();
  const unitNames = compareUnits(station.units, discovery.units);
  return (
    <ConfirmationSheet
      {...sheet}
      title={t('stationForm.replace.title')}
      message={t('stationForm.replace.message', {
        name: station.name,
        serial: discovery.gatewaySerial,
      })}
      confirmLabel={t('stationForm.replace.confirm')}
    >
      {UNIT_GROUPS.filter(({ group }) => unitNames[group].length > 0).map(
        ({ group, icon, tone }) => (
          <ListRow
            key={group}
            icon={icon}
            tone={tone}
            title={t(`stationForm.replace.${group}`)}
            subtitle={unitNames[group].join(' · ')}
          />
        ),
      )}
      <ListRow
        icon="hand"
        tone="warning"
        title={t('stationForm.replace.manual')}
        subtitle={t('stationForm.replace.manualDetail')}
      />
    </ConfirmationSheet>
  );
}
