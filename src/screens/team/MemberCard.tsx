import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Workload } from '../../api/dispatch';
import type { Member } from '../../api/organization';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { joinLabels } from '../../format/joinLabels';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';
import { describeWorkload } from '../board/workloads';
import { useChatOpener } from '../chat/useChatOpener';
import { CallButton } from '../orders/CallButton';

export const getStaffRole = (member: Member) =>
  member.role === 'dispatcher' ? 'dispatcher' : 'technician';

interface MemberCardProps {
  member: Member;
  workload: Workload | undefined;
  onRemove: () => void;
}

export function MemberCard({ member, workload, onRemove }: MemberCardProps) {
  const { t } = useTranslation();
  const isSelf = useAuthenticationStore(state => state.user?.id === member.id);
  const chatOpener = useChatOpener(member.id);
  const role = getStaffRole(member);
  const name = member.displayName;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={role === 'dispatcher' ? 'headset' : 'helmet-safety'}
        tone={role === 'dispatcher' ? 'info' : 'success'}
        title={name}
        subtitle={joinLabels(t(`common.roles.${role}`), workload && describeWorkload(workload))}
        trailing={isSelf && <Badge label={t('team.you')} />}
      />
      <Text selectable variant="caption" color="secondary" style={styles.contact}>
        {member.phone ?? member.email}
      </Text>
      {!isSelf && (
        <View style={styles.actions}>
          {role === 'technician' && (
            <IconButton icon="comments" label={t('chat.openWith', { name })} {...chatOpener} />
          )}
          <CallButton contact={member} />
          <Button
            size="small"
            variant="destructive"
            label={t('team.removal.button')}
            aria-label={t('team.removal.action', { name })}
            onPress={onRemove}
            style={styles.removal}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  // Aligned with the row's text, which follows a 36-point icon.
  contact: { marginLeft: 36 + spacing.md, marginTop: -spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  removal: { marginLeft: 'auto' },
});
