import { joiResolver } from '@hookform/resolvers/joi';
import { StackActions } from '@react-navigation/native';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useEvent } from '../../api/events';
import type { RepairRequest } from '../../api/repairRequests';
import { useStation } from '../../api/stations';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PhotoPicker } from '../../components/photos/PhotoPicker';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ServiceCodeSheet } from '../../components/ServiceCodeSheet';
import { joinLabels } from '../../format/joinLabels';
import { createNoteField } from '../../format/noteField';
import type { StackScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { enqueueRepairRequest } from '../../offline/offlineQueue';
import { useConnectionStore } from '../../store/connection';
import { RequestAlarm } from './RequestAlarm';
import { UnitField } from './UnitField';

const MAX_PHOTO_COUNT = 4;
const KINDS = ['repair', 'diagnosis'] as const;

interface RequestValues {
  kind: RepairRequest['kind'];
  unitId: string | null;
  note: string;
  photoKeys: string[];
}

/** Submitting needs only the route's parameters, so it works offline with nothing cached. */
export function RepairRequestFormScreen({
  navigation,
  route,
}: StackScreenProps<'RepairRequestForm'>) {
  const { stationId, eventId } = route.params;
  const { t } = useTranslation();
  const station = useStation(stationId).data;
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const [requestId] = useState(() => uuid.v4());
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { control, handleSubmit, setValue, getValues } = useForm<RequestValues>({
    defaultValues: {
      kind: route.params.kind,
      unitId: route.params.unitId ?? null,
      note: '',
      photoKeys: [],
    },
    resolver: joiResolver(Joi.object({ note: createNoteField() }).unknown()),
  });
  const [kind, unitId, note, photoKeys] = useWatch({
    control,
    name: ['kind', 'unitId', 'note', 'photoKeys'],
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(note.trim() !== '' || photoKeys.length > 0);
  const needsServiceCode = station?.serviceOrganizationId === null;

  const submitRequest = handleSubmit(values => {
    enqueueRepairRequest({ ...values, id: requestId, stationId, eventId }, station?.name ?? '');
    leaveScreen(StackActions.replace('RequestList'));
  });
  const removePhoto = (removedKey: string) =>
    setValue(
      'photoKeys',
      getValues('photoKeys').filter(key => key !== removedKey),
    );

  return (
    <Screen
      title={t(`requests.actions.${kind}`)}
      subtitle={joinLabels(station?.name, station?.units.find(unit => unit.id === unitId)?.name)}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="list-check"
          label={t('requests.title')}
          onPress={() => navigation.navigate('RequestList')}
        />
      }
      footer={
        needsServiceCode ? (
          <Button label={t('requests.form.enterCode')} onPress={() => setIsEnteringCode(true)} />
        ) : (
          <Button
            icon="paper-plane"
            label={t('requests.form.submit')}
            onPress={() => void submitRequest()}
          />
        )
      }
    >
      {isOffline && <Notice icon="cloud-arrow-up" message={t('requests.form.offline')} />}
      {needsServiceCode && (
        <Banner
          icon="headset"
          tone="warning"
          title={t('requests.form.noOrganization')}
          message={t('requests.form.noOrganizationMessage')}
        />
      )}
      {eventId && <ReportedAlarm eventId={eventId} />}
      <Field
        label={t('requests.form.kind')}
        hint={
          station?.serviceOrganizationName
            ? t(`requests.form.hints.${kind}`, { organization: station.serviceOrganizationName })
            : undefined
        }
      >
        <SegmentedControl
          label={t('requests.form.kind')}
          options={KINDS.map(value => ({ value, label: t(`requests.form.kinds.${value}`) }))}
          value={kind}
          onChange={value => setValue('kind', value)}
        />
      </Field>
      {station && !(eventId && route.params.unitId) && (
        <UnitField
          label={t('requests.form.unit')}
          units={station.units}
          value={unitId}
          onChange={value => setValue('unitId', value)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('requests.form.note')}
        placeholder={t('requests.form.notePlaceholder')}
        multiline
      />
      <Field label={t('requests.form.photos', { count: MAX_PHOTO_COUNT })}>
        <PhotoPicker
          photoKeys={photoKeys}
          maxCount={MAX_PHOTO_COUNT}
          onAdd={keys => setValue('photoKeys', [...getValues('photoKeys'), ...keys])}
          onRemove={removePhoto}
        />
      </Field>
      {station && (
        <ServiceCodeSheet
          visible={isEnteringCode}
          station={station}
          onClose={() => setIsEnteringCode(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

function ReportedAlarm({ eventId }: { eventId: string }) {
  const event = useEvent(eventId).data;
  return event ? <RequestAlarm event={event} /> : null;
}
