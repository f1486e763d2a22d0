import { ListRow } from '../../components/ListRow';
import { useChatOpener } from './useChatOpener';

export function ChatRow({ userId, title }: { userId: string; title: string }) {
  return <ListRow icon="comments" title={title} {...useChatOpener(userId)} />;
}
