import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSendCommand } from '../../api/commands';
import { describeError, getProblem, isRefusal } from '../../api/errors';
import type { Command, Station, Unit } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../format/quantities';
import { i18n } from '../../i18n/i18n';
import { spacing } from '../../theme/tokens';
import { formatCommandName } from './commandDisplay';
import {
  getPowerKw,
  getStartOutputPct,
  isBlockedBy,
  type Restriction,
  type UnitAction,
} from './controlRules';
import { OutputChange } from './OutputChange';
import { OutputField } from './OutputField';
import { parseOutput } from './outputInput';

interface CommandConfirmationProps {
  /** The same for every attempt in this sheet, so a double tap makes one command. */
  commandId: string;
  action: UnitAction;
  unit: Unit;
  mode: Station['mode'];
  restriction: Restriction | null;
  openCommand: Command | undefined;
  onClose: () => void;
}

function describeEffect(action: 'start' | 'stop', unit: Unit): string {
  if (action === 'stop') return i18n.t('unit.confirmation.stop');
  if (unit.lastOutputPct === null) return i18n.t('unit.confirmation.startAtRatedPower');
  const percent = formatQuantity('percent', getStartOutputPct(unit));
  return i18n.t('unit.confirmation.startAtLastOutput', { percent });
}

function getOpenCommandOfRefusal(error: unknown): Command | undefined {
  const problem = getProblem(error);
  return problem?.code === 'command_open' ? (problem.command as Command) : undefined;
}

export function CommandConfirmation(props: CommandConfirmationProps) {
  const { commandId, action, unit, mode, restriction, openCommand, onClose } = props;
  const { t } = useTranslation();
  const { mutate: sendCommand, error, isPending } = useSendCommand(unit.id);
  const [outputText, setOutputText] = useState(String(Math.ceil(getStartOutputPct(unit))));

  const { outputPct } = parseOutput(outputText, unit);
  const targetPct = { start: getStartOutputPct(unit), stop: 0, set_output: outputPct }[action];
  const targetKw = targetPct === null ? null : getPowerKw(unit, targetPct);
  const refusingCommand = getOpenCommandOfRefusal(error);
  const commandToCancel = action === 'stop' ? (openCommand ?? refusingCommand) : undefined;
  const isBlocked = restriction !== null && isBlockedBy(action, restriction);
  const percent = formatQuantity('percent', targetPct);

  const confirmCommand = () =>
    sendCommand({
      id: commandId,
      action,
      valuePct: action === 'set_output' ? outputPct : undefined,
      supersede: commandToCancel ? true : undefined,
    });

  return (
    <View style={styles.root}>
      <OutputChange fromKw={unit.kw} toKw={targetKw} />
      {action === 'set_output' ? (
        <OutputField unit={unit} text={outputText} onChangeText={setOutputText} />
      ) : (
        <Text color="secondary">{describeEffect(action, unit)}</Text>
      )}
      {mode !== 'manual' && (
        <Notice
          tone="info"
          message={t('mode.exclusion.commandNotice', { mode: t(`mode.names.${mode}`) })}
        />
      )}
      {commandToCancel && (
        <Notice
          message={t('unit.confirmation.openCommand', {
            command: formatCommandName(commandToCancel),
          })}
        />
      )}
      {isBlocked && (
        <Notice
          tone="critical"
          message={`${t(`unit.restrictions.${restriction}.title`)} · ${t(`unit.restrictions.${restriction}.message`)}`}
        />
      )}
      {error && !(commandToCancel && refusingCommand) && (
        <Notice
          tone="critical"
          message={isRefusal(error) ? describeError(error) : t('unit.confirmation.noAnswer')}
        />
      )}
      <Button
        variant={action === 'stop' ? 'stop' : 'primary'}
        label={
          commandToCancel
            ? t('unit.confirmation.stopAnyway')
            : t(`unit.confirmation.buttons.${action}`, { percent })
        }
        disabled={isBlocked || targetPct === null}
        loading={isPending}
        onPress={confirmCommand}
      />
      {/* A request in flight cannot be withdrawn, so the button stops saying Cancel. */}
      <Button
        variant="secondary"
        label={t(isPending || error ? 'common.close' : 'common.cancel')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({ root: { gap: spacing.md } });
