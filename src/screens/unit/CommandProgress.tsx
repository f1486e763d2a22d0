import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isCommandOpen } from '../../api/commands';
import type { Command } from '../../api/types';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatDuration, formatTimeWithSeconds, type Zone } from '../../format/times';
import { useConnectionStore } from '../../store/connection';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { formatCommandFailure, listProgressSteps, type ProgressStep } from './commandDisplay';

const MARKER_SIZE = 28;
const MARKERS = {
  done: { icon: 'check', fill: 'brand', color: 'onBrand' },
  failed: { icon: 'xmark', fill: 'stop', color: 'onStop' },
  timeout: { icon: 'question', fill: 'warning', color: 'page' },
} as const;

interface CommandProgressProps {
  command: Command;
  zone: Zone;
  onClose: () => void;
}

export function CommandProgress({ command, zone, onClose }: CommandProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDisconnected = useConnectionStore(state => state.status === 'disconnected');
  const isOpen = isCommandOpen(command);
  const failure = formatCommandFailure(command);
  return (
    <View style={styles.root}>
      {listProgressSteps(command).map(step => (
        <StepRow key={step.label} step={step} zone={zone} />
      ))}
      {failure && (
        <Notice tone={command.status === 'timeout' ? 'warning' : 'critical'} message={failure} />
      )}
      {isOpen && isDisconnected && <Notice message={t('unit.progress.disconnected')} />}
      <Button
        variant="secondary"
        label={t(isOpen ? 'unit.progress.background' : 'common.close')}
        onPress={onClose}
      />
    </View>
  );
}

function StepRow({ step: { label, state, time }, zone }: { step: ProgressStep; zone: Zone }) {
  const styles = useStyles();
  return (
    <View accessible aria-busy={state === 'active'} style={styles.step}>
      <StepMarker state={state} />
      <Text
        variant={state === 'done' || state === 'upcoming' ? 'bodyLarge' : 'heading'}
        color={state === 'upcoming' ? 'tertiary' : 'primary'}
        style={styles.label}
      >
        {label}
      </Text>
      {time !== null && (
        <Text variant="caption" color="secondary">
          {state === 'active' ? <ElapsedTime since={time} /> : formatTimeWithSeconds(time, zone)}
        </Text>
      )}
    </View>
  );
}

function StepMarker({ state }: Pick<ProgressStep, 'state'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (state === 'upcoming') return <View style={[styles.marker, styles.upcoming]} />;
  if (state === 'active') {
    return <ActivityIndicator aria-hidden color={colors.brand} style={styles.marker} />;
  }
  const { icon, fill, color } = MARKERS[state];
  return (
    <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={13} color={color} />
    </View>
  );
}

function ElapsedTime({ since }: { since: string }) {
  return useServerClock(now => formatDuration(now - Date.parse(since)));
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 36 },
  label: { flex: 1 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcoming: { borderWidth: 2, borderColor: colors.track },
}));
