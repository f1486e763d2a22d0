import { applyChatMessage } from '../chats';
import { applyCommandStatus } from '../commands';
import { applyEvent } from '../eventCache';
import { queryClient } from '../queryClient';
import { invalidateFieldService } from '../repairRequests';
import { applyUnitUpdate, invalidateStation } from '../stationCache';
import type { ServerMessage } from './realtimeClient';

type MessageType = ServerMessage['type'];
type MessageOf<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;

/** Every query key starts with the name of its resource. */
function invalidateResource({ resource, stationId }: MessageOf<'resource.changed'>): void {
  if (resource === 'repair-request' || resource === 'work-order')
    return void invalidateFieldService();
  if (resource === 'station') return void invalidateStation(stationId);
  void queryClient.invalidateQueries({ queryKey: [resource] });
}

/** A feature that receives a new message type adds its handler here. */
const MESSAGE_HANDLERS: { [Type in MessageType]?: (message: MessageOf<Type>) => void } = {
  // Messages sent while the socket was down are lost.
  authenticated: () => void queryClient.invalidateQueries(),
  'unit.update': applyUnitUpdate,
  'command.status': ({ command }) => applyCommandStatus(command),
  'event.new': ({ event }) => applyEvent(event),
  'event.changed': ({ event }) => applyEvent(event),
  'chat.message': ({ message }) => void applyChatMessage(message),
  'resource.changed': invalidateResource,
};

export function dispatchMessage<Type extends MessageType>(
  message: MessageOf<Type> & { type: Type },
): void {
  MESSAGE_HANDLERS[message.type as Type]?.(message);
}
