import { useNavigation } from '@react-navigation/native';
import { useOpenChat } from '../../api/chats';
import { describeError } from '../../api/errors';
import { showToast } from '../../components/Toast';

/** Press props that take a dispatcher to the chat with an owner or technician. */
export function useChatOpener(userId: string) {
  const navigation = useNavigation();
  const { mutate, isPending } = useOpenChat();
  const openChat = () =>
    mutate(userId, {
      onSuccess: chat => navigation.navigate('Chat', { chatId: chat.id }),
      onError: error => showToast(describeError(error), 'critical'),
    });
  return { onPress: openChat, disabled: isPending };
}
