import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { createChat, createChatMessage } from '../../../test/chatFactories';
import { addCleanup } from '../../../test/cleanups';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { ChatScreen } from './ChatScreen';

const GET_MESSAGES = 'GET /chats/chat-1/messages';
const POST_MESSAGE = 'POST /chats/chat-1/messages';
const PUT_READ_POSITION = 'PUT /chats/chat-1/read-position';

const createPage = (...sequences) => ({
  items: sequences.map(sequence => createChatMessage(sequence)),
  nextCursor: null,
});
const storeMessage = ({ body }) =>
  createChatMessage(2, { ...body, side: 'user', senderId: 'user-1' });

async function renderChat(routes = {}) {
  const { server } = await renderScreen(ChatScreen, {
    params: { chatId: 'chat-1' },
    routes: { 'GET /chats/chat-1': createChat(), [GET_MESSAGES]: createPage(1), ...routes },
  });
  await screen.findByText('Text 1');
  return server;
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));
}

test('sends a failed message again with the same id after a reconnect', async () => {
  const server = await renderChat({ [POST_MESSAGE]: createProblem(500, 'internal_error') });
  await sendText('Hello');
  await screen.findByText(/Not sent yet/);
  server.routes[POST_MESSAGE] = storeMessage;
  server.closeSockets(1001);
  await waitFor(() => expect(server.listRequests(POST_MESSAGE)).toHaveLength(2));
  const [first, second] = server.listRequests(POST_MESSAGE);
  expect(second.body).toEqual(first.body);
});

test('keeps a refused message with its reason, and sends the next one', async () => {
  const server = await renderChat({ [POST_MESSAGE]: createProblem(409, 'chat_closed') });
  await sendText('Refused');
  await screen.findByText('Not sent. This chat is read-only now.');
  server.routes[POST_MESSAGE] = storeMessage;
  await sendText('Accepted');
  await screen.findByText('Sent');
  expect(screen.getByText('Refused')).toBeOnTheScreen();
  expect(server.listRequests(POST_MESSAGE)).toHaveLength(2);
});

test('sends a rate-limited message before the next one', async () => {
  const server = await renderChat({ [POST_MESSAGE]: createProblem(429, 'rate_limited') });
  await sendText('First');
  await screen.findByText(/Not sent yet/);

  await sendText('Second');

  await waitFor(() => expect(screen.getAllByText(/Not sent yet/)).toHaveLength(2));
  expect(server.listRequests(POST_MESSAGE).map(({ body }) => body.text)).toEqual([
    'First',
    'First',
  ]);
});

test('refetches the history when a live message leaves a gap', async () => {
  const server = await renderChat();
  server.routes[GET_MESSAGES] = createPage(3, 2, 1);
  server.publishMessage({ type: 'chat.message', message: createChatMessage(3) });
  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

test('marks messages as read only in the foreground', async () => {
  const server = await renderChat({ [PUT_READ_POSITION]: createChat() });
  addCleanup(() => focusManager.setFocused(undefined));
  focusManager.setFocused(false);
  server.routes['GET /chats/chat-1'] = createChat({ unreadCount: 1, organizationName: 'Renamed' });
  server.routes[GET_MESSAGES] = createPage(2, 1);
  server.publishMessage({ type: 'chat.message', message: createChatMessage(2) });
  await screen.findByText('Renamed');
  expect(server.listRequests(PUT_READ_POSITION)).toEqual([]);
  focusManager.setFocused(true);
  await waitFor(() =>
    expect(server.listRequests(PUT_READ_POSITION)[0]?.body).toEqual({ sequence: 2 }),
  );
});

test('keeps an oversized draft and disables Send', async () => {
  await renderChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(4001));
  await screen.findByText(/has 4001 characters/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('replaces the composer in a closed chat', async () => {
  await renderChat({
    'GET /chats/chat-1': createChat({ isOpen: false, stationCount: 0, firstStationName: null }),
  });
  expect(screen.getByText(/no longer serves your stations/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
