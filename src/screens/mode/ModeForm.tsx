import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { describeError } from '../../api/errors';
import { useSetMode } from '../../api/modes';
import { invalidateStation } from '../../api/stationCache';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useFreshness } from '../../format/useFreshness';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { LevelCard } from './LevelCard';
import { ModeCards } from './ModeCards';
import { ModeConfirmation } from './ModeConfirmation';
import { describeModeStatus, getStatusTone, usesLevels, usesTarget } from './modeDisplay';
import { getMaxTargetKw, orderUnits } from './modeSchema';
import { TargetCard } from './TargetCard';
import { UnitOrderList } from './UnitOrderList';
import { useModeForm } from './useModeForm';

export function ModeForm({ station, notice }: { station: Station; notice: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const freshness = useFreshness(station);
  const isLive = freshness === 'live';
  const { form, values, request, preview, previewError, isPreviewCurrent } = useModeForm(
    station,
    isLive,
  );
  const { mode } = values;
  const setMode = useSetMode(station.id);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useAnimatedRef<ScrollView>();

  // A trip can invalidate the target while the sheet is open; the field then names the maximum.
  if (isConfirming && request === null) setIsConfirming(false);

  function openConfirmation() {
    setMode.reset();
    setIsConfirming(true);
  }

  function applyMode() {
    if (!request) return;
    setMode.mutate(request, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('mode.applied', { mode: t(`mode.names.${request.mode}`) }));
        leaveScreen(CommonActions.goBack());
      },
    });
  }

  // An unchanged automatic mode can be applied again, which retries a failed storage.
  const isUnchangedManual = mode === 'manual' && station.mode === 'manual';
  const footer = (
    <>
      {!isLive && <Notice message={t(`mode.notLive.${freshness}`)} />}
      <Button
        label={t('mode.apply')}
        disabled={!isLive || isUnchangedManual}
        onPress={() => void form.handleSubmit(openConfirmation)()}
      />
    </>
  );

  return (
    <Screen
      title={t('mode.title')}
      subtitle={t('mode.subtitle', {
        station: station.name,
        mode: t(`mode.names.${station.mode}`),
      })}
      onBack={navigation.goBack}
      onRefresh={() => invalidateStation(station.id)}
      footer={footer}
      scrollRef={scrollRef}
    >
      {/* Otherwise the footer says why the values are old. */}
      {isLive && notice}
      <ModeCards
        station={station}
        selectedMode={mode}
        onSelect={selectedMode => form.setValue('mode', selectedMode, { shouldDirty: true })}
      />
      {usesTarget(mode) && (
        <TargetCard form={form} mode={mode} maxTargetKw={getMaxTargetKw(station)} />
      )}
      {usesLevels(mode) && <LevelCard form={form} station={station} request={request} />}
      {mode === 'manual' ? (
        <Notice tone="neutral" message={t('mode.manualEffect')} />
      ) : (
        <UnitOrderList
          units={orderUnits(station, values.unitPriority)}
          preview={preview}
          scrollRef={scrollRef}
          onReorder={unitIds => form.setValue('unitPriority', unitIds, { shouldDirty: true })}
        />
      )}
      {mode !== 'manual' && preview?.status && (
        <Notice
          tone={getStatusTone(preview.status) ?? 'neutral'}
          message={t('mode.previewStatus', { status: describeModeStatus(preview.status, station) })}
        />
      )}
      {previewError && (
        <Notice message={t('mode.previewFailed', { reason: describeError(previewError) })} />
      )}
      <ModeConfirmation
        visible={isConfirming}
        station={station}
        mode={mode}
        preview={isPreviewCurrent ? preview : undefined}
        loading={setMode.isPending}
        confirmDisabled={!isLive}
        error={setMode.error ? describeError(setMode.error) : undefined}
        onConfirm={applyMode}
        onClose={() => setIsConfirming(false)}
      />
      {discardSheet}
    </Screen>
  );
}
