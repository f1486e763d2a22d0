import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkloads } from '../../api/dispatch';
import { describeError } from '../../api/errors';
import { useMembers, useRemoveMember, type Member } from '../../api/organization';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { getStaffRole, MemberCard } from './MemberCard';

export function MemberList({ onInvite }: { onInvite: () => void }) {
  const { t } = useTranslation();
  const query = useMembers();
  const workloads = useWorkloads().data;
  const removal = useRemoveMember();
  const [selectedMember, setSelectedMember] = useState<Member>();
  const [isConfirming, setIsConfirming] = useState(false);

  const openConfirmation = (member: Member) => {
    removal.reset();
    setSelectedMember(member);
    setIsConfirming(true);
  };
  const removeMember = ({ id, displayName }: Member) =>
    removal.mutate(id, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('team.removal.done', { name: displayName }));
      },
    });

  return (
    <>
      <PagedList
        query={query}
        items={query.data ?? []}
        header={
          <Button variant="outline" icon="user-plus" label={t('team.invite')} onPress={onInvite} />
        }
        renderItem={({ item }) => (
          <MemberCard
            member={item}
            workload={workloads?.find(({ id }) => id === item.id)}
            onRemove={() => openConfirmation(item)}
          />
        )}
        skeleton={[0, 1, 2].map(index => (
          <Skeleton key={index} height={124} />
        ))}
        empty={<EmptyState icon="users" title={t('team.empty')} />}
      />
      {selectedMember && (
        <ConfirmationSheet
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('team.removal.title', { name: selectedMember.displayName })}
          message={t(`team.removal.${getStaffRole(selectedMember)}`)}
          confirmLabel={t('team.removal.confirm')}
          onConfirm={() => removeMember(selectedMember)}
          loading={removal.isPending}
          error={removal.error ? describeError(removal.error) : undefined}
          destructive
        />
      )}
    </>
  );
}
