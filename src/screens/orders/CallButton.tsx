import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { openLink } from './openLink';

interface CallButtonProps {
  contact: { displayName: string; phone: string | null } | null | undefined;
}

/** Renders nothing for a contact without a phone number. */
export function CallButton({ contact }: CallButtonProps) {
  const { t } = useTranslation();
  if (!contact?.phone) return null;
  return (
    <IconButton
      icon="phone"
      label={t('orders.call', { name: contact.displayName })}
      onPress={() => openLink(`tel:${contact.phone}`)}
    />
  );
}
