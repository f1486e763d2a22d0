import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errors';
import { useMembers, useRemoveMember, type Member } from '../../api/organization';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';

const getStaffRole = (member: Member) =>
  member.role === 'dispatcher' ? 'dispatcher' : 'technician';

export function MemberList({ onInvite }: { onInvite: () => void }) {
  const { t } = useTranslation();
  const query = useMembers();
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
          <MemberCard member={item} onRemove={() => openConfirmation(item)} />
        )}
        skeleton={[0, 1, 2].map(index => (
          <Skeleton key={index} height={92} />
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

function MemberCard({ member, onRemove }: { member: Member; onRemove: () => void }) {
  const { t } = useTranslation();
  const isSelf = useAuthenticationStore(state => state.user?.id === member.id);
  const role = getStaffRole(member);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={role === 'dispatcher' ? 'headset' : 'helmet-safety'}
        tone={role === 'dispatcher' ? 'info' : 'success'}
        title={member.displayName}
        subtitle={t(`common.roles.${role}`)}
        trailing={
          isSelf ? (
            <Badge label={t('team.you')} />
          ) : (
            <IconButton
              icon="user-minus"
              label={t('team.removal.action', { name: member.displayName })}
              onPress={onRemove}
            />
          )
        }
      />
      <View style={styles.contact}>
        <Icon name={member.phone ? 'phone' : 'envelope'} size={12} color="tertiary" />
        <Text selectable variant="caption" color="secondary" style={styles.address}>
          {member.phone ?? member.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  contact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
});
