import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { needsAcknowledgement } from '../../api/eventLists';
import { useAcknowledgeEvent, type StationEvent } from '../../api/events';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useAuthenticationStore } from '../../store/authentication';

/** An operator reads only their own stations, so the role decides. */
export function useCanAcknowledge(event: StationEvent | undefined): boolean {
  const isOwner = useAuthenticationStore(state => state.user?.role === 'operator');
  return isOwner && event !== undefined && needsAcknowledgement(event);
}

type AcknowledgeButtonProps = { eventId: string } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'aria-label'
>;

export function AcknowledgeButton({ eventId, ...button }: AcknowledgeButtonProps) {
  const { t } = useTranslation();
  const acknowledgement = useAcknowledgeEvent();
  return (
    <Button
      {...button}
      label={t('alarms.acknowledge')}
      // A list recycles this component for other events.
      loading={acknowledgement.isPending && acknowledgement.variables === eventId}
      onPress={() =>
        acknowledgement.mutate(eventId, {
          onError: error => showToast(describeError(error), 'critical'),
        })
      }
    />
  );
}
