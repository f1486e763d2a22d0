import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../src/context.js';
import type { Role, User } from '../../src/modules/auth/tables.js';
import { listChats } from '../../src/modules/chat/chat-queries.js';
import { markChatRead } from '../../src/modules/chat/message-history.js';
import { sendMessage } from '../../src/modules/chat/send-message.js';
import { newsItems } from '../../src/modules/news/tables.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import { DEMO_LOGINS, findOrCreateAccount, findOrCreateDemoOrganization } from './accounts.js';
import { DEMO_ARTICLES } from './demo-articles.js';

type DemoMessage = [ageMinutes: number, sender: Role, text: string];

const DEMO_CHATS: Partial<Record<Role, DemoMessage[]>> = {
  operator: [
    [1530, 'operator', 'How often should the trash rack be cleaned in the wet season?'],
    [
      1518,
      'dispatcher',
      'Daily, and after every storm. If output drops while the level stays high, the rack is usually the cause.',
    ],
    [1512, 'operator', 'Thanks, I’ll keep an eye on that.'],
    [42, 'operator', 'Can I get a warning before a bearing gets too hot?'],
    [
      35,
      'dispatcher',
      'Yes. Add an alarm rule for temperature, a few degrees above what the unit shows at full load.',
    ],
  ],
  technician: [
    [1400, 'technician', 'Can I fill in a checklist where there’s no signal?'],
    [1394, 'dispatcher', 'Yes. It’s saved on your phone and sent when you’re back in range.'],
    [18, 'technician', 'Does that go for a lockout too?'],
    [
      16,
      'dispatcher',
      'No, a lockout needs a connection. Wait until it shows as active, then isolate the unit on site as well.',
    ],
    [9, 'technician', 'Understood. Which oil should I bring for a bearing top-up?'],
  ],
};

/** Adds the demo chats and articles once. */
export function seedDemoSupport(context: ServerContext): void {
  const { database, clock } = context;
  if (database.select().from(newsItems).get()) return;
  const organizationId = findOrCreateDemoOrganization(context).id;
  const rows = DEMO_ARTICLES.map(({ ageDays, ...content }) => ({
    ...content,
    id: randomUUID(),
    organizationId,
    publishedAt: clock.now() - ageDays * DAY_MS,
  }));
  database.insert(newsItems).values(rows).run();

  const users = new Map(
    DEMO_LOGINS.map(login => [login.role, findOrCreateAccount(context, login)]),
  );
  for (const [role, user] of users) seedChat(context, user, DEMO_CHATS[role] ?? [], users);
}

function seedChat(
  context: ServerContext,
  user: User,
  messages: DemoMessage[],
  users: Map<Role, User>,
): void {
  const [chat] = listChats(context, user, { filter: 'all', limit: 1 }).items;
  for (const [ageMinutes, role, text] of messages) {
    const sender = users.get(role);
    if (!chat?.isOpen || !sender) return;
    const pastContext: ServerContext = {
      ...context,
      clock: { ...context.clock, now: () => context.clock.now() - ageMinutes * MINUTE_MS },
      pushSender: { send() {} },
    };
    const { sequence } = sendMessage(pastContext, sender, chat.id, { id: randomUUID(), text });
    markChatRead(pastContext, sender, chat.id, sequence);
  }
}
