import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/account';
import { describeError } from '../../api/errors';
import { signOut } from '../../api/session';
import type { Role } from '../../api/types';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { UnsentWorkWarning } from '../../components/queue/UnsentWorkWarning';

export function AccountActions({ role }: { role: Role }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const deletion = useDeleteAccount();
  const closeSheet = () => setOpenSheet(null);

  function openDeletion(): void {
    deletion.reset();
    setOpenSheet('deletion');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="right-from-bracket"
          title={t('common.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          tone="critical"
          titleColor="critical"
          title={t('settings.deletion.action')}
          onPress={openDeletion}
        />
      </ListGroup>
      <ConfirmationSheet
        visible={openSheet === 'signOut'}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onClose={closeSheet}
      >
        <UnsentWorkWarning />
      </ConfirmationSheet>
      <ConfirmationSheet
        visible={openSheet === 'deletion'}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        destructive
      >
        {!deletion.error && <Notice message={t(`settings.deletion.${role}`)} />}
      </ConfirmationSheet>
    </>
  );
}
