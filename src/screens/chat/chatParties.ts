import type { Chat } from '../../api/chats';
import { i18n } from '../../i18n/i18n';

/** The name and description of the other side of `chat`. */
export function describePeer(chat: Chat, viewerId: string | undefined) {
  const stations = describeStations(chat);
  if (chat.userId === viewerId) {
    const description = chat.isOpen ? i18n.t('chat.serviceTeam') : i18n.t('chat.formerCompany');
    return { name: chat.organizationName, description: stations ?? description };
  }
  const role = i18n.t(`common.roles.${chat.userRole}`);
  return { name: chat.userName, description: stations ?? role };
}

function describeStations({ firstStationName: name, stationCount }: Chat): string | null {
  if (stationCount <= 1) return name;
  return i18n.t('chat.moreStations', { name, count: stationCount - 1 });
}
