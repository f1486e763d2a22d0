import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenChat } from '../../api/chats';
import { describeError } from '../../api/errors';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';

/** Takes a dispatcher to the chat with an owner or technician. */
export function ChatRow({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useOpenChat();
  const openChat = () =>
    mutate(userId, {
      onSuccess: chat => navigation.navigate('Chat', { chatId: chat.id }),
      onError: error => showToast(describeError(error), 'critical'),
    });
  return (
    <ListRow
      icon="comments"
      title={t('chat.openWith', { name })}
      disabled={isPending}
      onPress={openChat}
    />
  );
}
