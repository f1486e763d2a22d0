import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';

/**
 * Asks before a form with unsaved changes is left by the header, a swipe or Android's back button.
 * Render `discardSheet`, and navigate with `leaveScreen` once the changes are saved.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeaving.current) return navigation.dispatch(action);
    setBlockedAction(action);
  });

  function leaveScreen(action: NavigationAction) {
    isLeaving.current = true;
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const discardSheet = (
    <ConfirmationSheet
      visible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => blockedAction && leaveScreen(blockedAction)}
      destructive
    />
  );

  return { discardSheet, leaveScreen };
}
