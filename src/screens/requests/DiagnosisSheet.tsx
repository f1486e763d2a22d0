import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiagnoseRequest, type RepairRequest } from '../../api/repairRequests';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { createNoteField } from '../../format/noteField';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';

interface DiagnosisSheetProps {
  request: RepairRequest;
  visible: boolean;
  onClose: () => void;
}

/** The draft survives closing the sheet, so that the dispatcher can look at the readings again. */
export function DiagnosisSheet({ request, visible, onClose }: DiagnosisSheetProps) {
  const { t } = useTranslation();
  const mutation = useDiagnoseRequest(request.id);
  const savedDiagnosis = request.diagnosis ?? '';
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    values: { diagnosis: savedDiagnosis, close: request.kind === 'diagnosis' },
    resetOptions: { keepDirtyValues: true },
    resolver: joiResolver(
      Joi.object({ diagnosis: createNoteField({ isRequired: true }) }).unknown(),
    ),
  });
  const canClose = request.status === 'open';
  const shouldClose = useWatch({ control, name: 'close' }) && canClose;
  const { discardSheet } = useDiscardGuard(formState.dirtyFields.diagnosis === true);

  const saveDiagnosis = handleSubmit(({ diagnosis, close }) =>
    mutation.mutate(
      { diagnosis, close: shouldClose },
      {
        onSuccess: () => {
          reset({ diagnosis, close }, { keepDirtyValues: false });
          onClose();
          showToast(t(shouldClose ? 'requests.diagnosis.answered' : 'requests.diagnosis.saved'));
        },
      },
    ),
  );

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={t('orders.diagnosis')}
        subtitle={request.stationName}
        footer={
          <>
            <RequestErrorNotice error={mutation.error} onRetry={() => void saveDiagnosis()} />
            <Button
              label={t(shouldClose ? 'requests.diagnosis.saveAndClose' : 'requests.diagnosis.save')}
              loading={mutation.isPending}
              onPress={() => void saveDiagnosis()}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="diagnosis"
          label={t('requests.diagnosis.label')}
          placeholder={t('requests.diagnosis.placeholder')}
          hint={t('requests.diagnosis.hint')}
          multiline
        />
        {canClose && (
          <SwitchRow
            title={t('requests.diagnosis.close')}
            subtitle={t('requests.diagnosis.closeHint')}
            value={shouldClose}
            onValueChange={value => setValue('close', value, { shouldDirty: true })}
          />
        )}
      </Sheet>
      {discardSheet}
    </>
  );
}
