import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useResumeUnit } from '../../api/modes';
import type { Schemas, Station, Unit } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../format/times';
import { useIsOwner } from '../../store/useIsOwner';
import { useServerClock } from '../../store/serverClock';

interface ExclusionCardProps {
  station: Station;
  unit: Unit;
  exclusion: Schemas['Exclusion'];
  /** False while the unit could not be started anyway. */
  canResume: boolean;
}

export function ExclusionCard({ station, unit, exclusion, canResume }: ExclusionCardProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwner(station.ownerId);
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
    <Card>
      <ListRow
        icon="circle-pause"
        tone="warning"
        title={t(`mode.exclusion.titles.${modeKind}`)}
        subtitle={t(`mode.exclusion.reasons.${exclusion.reason}`, { time })}
      />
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
