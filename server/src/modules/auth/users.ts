import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { Identifier } from './identifier.js';
import { type Language, type User, users } from './tables.js';

const getUserQuery = definePreparedQuery(database =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare(),
);

export function findUser({ database }: ServerContext, userId: string): User | undefined {
  return getUserQuery(database).get({ userId });
}

export function findUserByIdentifier(
  { database }: ServerContext,
  { kind, value }: Identifier,
): User | undefined {
  return database.select().from(users).where(eq(users[kind], value)).get();
}

export function findOrCreateUser(
  context: ServerContext,
  identifier: Identifier,
  language: Language = 'en',
): User {
  return (
    findUserByIdentifier(context, identifier) ??
    context.database
      .insert(users)
      .values({
        id: randomUUID(),
        [identifier.kind]: identifier.value,
        language,
        createdAt: context.clock.now(),
      })
      .returning()
      .get()
  );
}

export type UserChanges = Partial<Omit<User, 'id' | 'phone' | 'email' | 'createdAt'>>;

export function updateUser(
  { database }: ServerContext,
  userId: string,
  changes: UserChanges,
): User {
  // Assigning the id to itself keeps the statement valid when `changes` is empty.
  return database
    .update(users)
    .set({ ...changes, id: userId })
    .where(eq(users.id, userId))
    .returning()
    .get();
}
