import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateDisplayName } from '../../api/account';
import type { Role, User } from '../../api/types';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { spacing } from '../../theme/tokens';
import { displayNameField } from '../registration/registrationForm';

/** A longer name also gets the icon's width, so that its words do not break with large text. */
const MAX_NAME_LENGTH_WITH_ICON = 20;

export function ProfileCard({ user, role }: { user: User; role: Role }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const update = useUpdateDisplayName();
  return (
    <Card style={styles.card}>
      {(user.displayName?.length ?? 0) <= MAX_NAME_LENGTH_WITH_ICON && (
        <IconSquare icon="user" tone="success" size={44} />
      )}
      <View style={styles.text}>
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="caption" color="secondary">
          {t(`common.roles.${role}`)}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
          {user.phone ?? user.email}
        </Text>
      </View>
      <IconButton icon="pen" label={t('settings.editName')} onPress={() => setIsEditing(true)} />
      <TextEntrySheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('settings.editName')}
        field={{ label: t('registration.displayName'), autoComplete: 'name' }}
        schema={displayNameField}
        savedText={user.displayName}
        submitLabel={t('common.save')}
        onSubmit={update.mutateAsync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
