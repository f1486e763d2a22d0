import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useCloseRequest, type RepairRequest } from '../../api/repairRequests';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showToast } from '../../components/Toast';

interface CloseRequestButtonProps {
  request: RepairRequest;
  isDispatcher: boolean;
}

/** Shows only while the request has no order. */
export function CloseRequestButton({ request, isDispatcher }: CloseRequestButtonProps) {
  const { t } = useTranslation();
  const mutation = useCloseRequest(request.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = () => {
    mutation.reset();
    setIsConfirming(true);
  };
  const closeRequest = () =>
    mutation.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('requests.closing.done'));
      },
    });
  return (
    <>
      {request.status === 'open' && (
        <Button
          variant="destructive"
          label={t(isDispatcher ? 'requests.closing.dispatcher' : 'requests.closing.operator')}
          onPress={openConfirmation}
        />
      )}
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('requests.closing.title')}
        message={t('requests.closing.message')}
        confirmLabel={t('requests.closing.confirm')}
        onConfirm={closeRequest}
        loading={mutation.isPending}
        error={mutation.error ? describeError(mutation.error) : undefined}
        destructive
      />
    </>
  );
}
