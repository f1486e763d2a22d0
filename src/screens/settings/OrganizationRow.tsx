import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoinOrganization } from '../../api/account';
import type { User } from '../../api/types';
import { CODE_INPUT_PROPS } from '../../components/codeInputProps';
import { ListRow } from '../../components/ListRow';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { createRequiredTextField } from '../../format/requiredText';

/** An owner picks an organization per station. Staff belong to one, or join one. */
export function OrganizationRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isJoining, setIsJoining] = useState(false);
  const join = useJoinOrganization();
  const row = { icon: 'building', tone: 'water', title: t('settings.organization.title') } as const;

  if (user.role === 'operator') {
    return (
      <ListRow
        {...row}
        subtitle={t('settings.organization.operatorHint')}
        onPress={() => navigation.navigate('ServiceOrganizations')}
      />
    );
  }
  if (user.role === 'dispatcher' && user.orgId !== null) {
    return (
      <ListRow
        icon="users"
        tone="water"
        title={user.organizationName ?? t('team.title')}
        subtitle={t('team.settingsHint')}
        onPress={() => navigation.navigate('Team')}
      />
    );
  }
  return (
    <>
      <ListRow
        {...row}
        subtitle={user.organizationName ?? t('settings.organization.joinHint')}
        onPress={user.orgId === null ? () => setIsJoining(true) : undefined}
      />
      <TextEntrySheet
        visible={isJoining}
        onClose={() => setIsJoining(false)}
        title={t('settings.organization.joinTitle')}
        field={{
          label: t('registration.invitationCode'),
          hint: t('registration.dispatcherHint'),
          ...CODE_INPUT_PROPS,
        }}
        schema={createRequiredTextField()}
        submitLabel={t('settings.organization.join')}
        onSubmit={join.mutateAsync}
      />
    </>
  );
}
