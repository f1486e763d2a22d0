import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/dispatch';
import { describeError } from '../../api/errors';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { createNoteField } from '../../format/noteField';

/** Shows only while the order is open. */
export function CancelOrderButton({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const cancellation = useCancelOrder(order.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { note: '' },
    resolver: joiResolver(Joi.object({ note: createNoteField() })),
  });
  const cancelOrder = handleSubmit(values =>
    cancellation.mutate(values, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('board.order.cancelled'));
      },
    }),
  );
  return (
    <>
      {isOrderOpen(order) && (
        <Button
          variant="destructive"
          label={t('board.order.cancel')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onHidden={cancellation.reset}
        title={t('board.order.cancelTitle')}
        subtitle={order.station.name}
        message={t('board.order.cancelMessage')}
        confirmLabel={t('board.order.cancel')}
        cancelLabel={t('board.order.keep')}
        onConfirm={() => void cancelOrder()}
        loading={cancellation.isPending}
        error={cancellation.error ? describeError(cancellation.error) : undefined}
        destructive
      >
        {order.requestId && <Text color="secondary">{t('board.order.cancelReopens')}</Text>}
        <FormTextField
          control={control}
          name="note"
          label={t('board.order.cancelNote')}
          hint={t('requests.diagnosis.hint')}
          multiline
        />
      </ConfirmationSheet>
    </>
  );
}
