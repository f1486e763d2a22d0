import { useTranslation } from 'react-i18next';
import { useCommand } from '../../api/commands';
import type { Command, Station, Unit } from '../../api/types';
import { Sheet } from '../../components/Sheet';
import { formatQuantity } from '../../format/quantities';
import { formatDateTime } from '../../format/times';
import { getServerTime } from '../../store/serverClock';
import { CommandConfirmation } from './CommandConfirmation';
import { formatCommandTitle } from './commandDisplay';
import { CommandProgress } from './CommandProgress';
import { getPowerKw, type Restriction, type UnitAction } from './controlRules';

export interface SheetTarget {
  commandId: string;
  action: UnitAction;
}

interface CommandSheetProps extends SheetTarget {
  visible: boolean;
  station: Station;
  unit: Unit;
  restriction: Restriction | null;
  openCommand: Command | undefined;
  onClose: () => void;
}

function formatProgressSubtitle(command: Command, station: Station, unit: Unit): string {
  const detail =
    command.valuePct === null
      ? formatDateTime(command.createdAt, station, getServerTime())
      : formatQuantity('power', getPowerKw(unit, command.valuePct));
  return `${station.name} · ${detail}`;
}

/** Asks for confirmation until the server knows the command, then shows its progress. */
export function CommandSheet({ visible, station, ...confirmation }: CommandSheetProps) {
  const { t } = useTranslation();
  const { commandId, action, unit, onClose } = confirmation;
  const command = useCommand(commandId);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={
        command
          ? formatCommandTitle(command, unit.name)
          : t(`unit.confirmation.titles.${action}`, { unit: unit.name })
      }
      subtitle={command ? formatProgressSubtitle(command, station, unit) : station.name}
    >
      {command ? (
        <CommandProgress command={command} zone={station} onClose={onClose} />
      ) : (
        <CommandConfirmation key={commandId} mode={station.mode} {...confirmation} />
      )}
    </Sheet>
  );
}
