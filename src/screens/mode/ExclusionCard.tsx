import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errors';
import { useResumeUnit } from '../../api/modes';
import type { Schemas, Station, Unit } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../format/times';
import { useAuthenticationStore } from '../../store/authentication';
import { useServerClock } from '../../store/serverClock';
import { spacing } from '../../theme/tokens';

interface ExclusionCardProps {
  station: Station;
  unit: Unit;
  exclusion: Schemas['Exclusion'];
  /** False while the unit could not be started anyway. */
  canResume: boolean;
}

export function ExclusionCard({ station, unit, exclusion, canResume }: ExclusionCardProps) {
  const { t } = useTranslation();
  const isOwner = useAuthenticationStore(state => state.user?.id === station.ownerId);
  const time = useServerClock(now => formatDateTime(exclusion.excludedAt, station, now));
  const resume = useResumeUnit(unit.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const modeKind = station.mode === 'manual' ? 'manual' : 'automatic';

  function openConfirmation() {
    resume.reset();
    setIsConfirming(true);
  }

  // A success unmounts this card, which would cancel a callback passed to `mutate`.
  function resumeUnit() {
    resume.mutateAsync().then(
      () => showToast(t('mode.exclusion.resumed', { unit: unit.name })),
      () => undefined,
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconSquare icon="circle-pause" tone="warning" />
        <View accessible style={styles.text}>
          <Text variant="bodyStrong">{t(`mode.exclusion.titles.${modeKind}`)}</Text>
          <Text variant="caption" color="secondary">
            {t(`mode.exclusion.reasons.${exclusion.reason}`, { time })}
          </Text>
        </View>
      </View>
      {isOwner && (
        <Button
          variant="outline"
          size="small"
          label={t('mode.exclusion.resume')}
          disabled={!canResume}
          onPress={openConfirmation}
        />
      )}
      <ConfirmationSheet
        visible={isConfirming}
        title={t('mode.exclusion.confirmTitle', { unit: unit.name })}
        subtitle={station.name}
        message={t(`mode.exclusion.confirmMessages.${modeKind}`)}
        confirmLabel={t('mode.exclusion.confirmLabel')}
        confirmDisabled={!canResume}
        loading={resume.isPending}
        error={resume.error ? describeError(resume.error) : undefined}
        onConfirm={resumeUnit}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
