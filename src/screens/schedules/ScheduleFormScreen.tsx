import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSaveSchedule, useSchedules, type Schedule } from '../../api/schedules';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { spacing } from '../../theme/tokens';
import { DeleteScheduleButton } from './DeleteScheduleButton';
import { describeScheduleError } from './scheduleDisplay';
import { ScheduleFields } from './ScheduleFields';
import { toScheduleInput, useScheduleForm } from './useScheduleForm';

export function ScheduleFormScreen({ navigation, route }: StackScreenProps<'ScheduleForm'>) {
  const { t } = useTranslation();
  const { stationId, scheduleId } = route.params;
  const stationQuery = useStation(stationId);
  const schedulesQuery = useSchedules(stationId);
  const station = stationQuery.data;
  const listedSchedule = schedulesQuery.data?.find(({ id }) => id === scheduleId);
  // The form must outlive its schedule's deletion, on this phone or on another one.
  const [schedule, setSchedule] = useState(listedSchedule);
  if (listedSchedule && !schedule) setSchedule(listedSchedule);
  const title = t(scheduleId ? 'schedules.form.editTitle' : 'schedules.form.addTitle');

  if (station && (schedule || !scheduleId)) {
    return (
      <ScheduleForm
        title={title}
        station={station}
        schedule={schedule}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {station && schedulesQuery.data ? (
        <EmptyState
          icon="clock"
          title={t('problems.not_found')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder
          query={station ? schedulesQuery : stationQuery}
          skeleton={<Skeleton height={360} />}
        />
      )}
    </Screen>
  );
}

interface ScheduleFormProps {
  title: string;
  station: Station;
  schedule: Schedule | undefined;
  onBack: () => void;
}

function ScheduleForm({ title, station, schedule, onBack }: ScheduleFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, subscribe } = useScheduleForm(station.units, schedule);
  const { mutate, reset, error, isPending } = useSaveSchedule(schedule?.id);
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const closeForm = () => leaveScreen(CommonActions.goBack());

  // A refusal describes the values that were sent, so it ends with the next edit.
  useEffect(
    () => (error ? subscribe({ formState: { values: true }, callback: reset }) : undefined),
    [error, subscribe, reset],
  );

  const saveSchedule = handleSubmit(values => {
    const unit = station.units.find(({ id }) => id === values.unitId);
    if (!unit) return;
    mutate(toScheduleInput(values, unit, schedule), {
      onSuccess: () => {
        showToast(t('schedules.form.saved'));
        closeForm();
      },
    });
  });

  return (
    <Screen
      title={title}
      subtitle={station.name}
      onBack={onBack}
      footer={
        <>
          {error && <Notice tone="critical" message={describeScheduleError(error)} />}
          <Button
            label={t('common.save')}
            loading={isPending}
            onPress={() => void saveSchedule()}
          />
        </>
      }
    >
      <View style={styles.fields}>
        <ScheduleFields station={station} control={control} />
        {schedule && <DeleteScheduleButton schedule={schedule} onDeleted={closeForm} />}
      </View>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
