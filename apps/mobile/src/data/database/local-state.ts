import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { localState } from '../schema';
import type { Topic } from './change-set';
import type { Orm, Transaction } from './database';

type LocalStateKey = Extract<Topic, 'settings' | 'syncState' | 'healthState'>;

/** `schema` must give every field a default, since a missing row is parsed as an empty object. */
export async function readLocalState<State>(
  orm: Orm,
  key: LocalStateKey,
  schema: z.ZodType<State>,
): Promise<State> {
  const [row] = await orm.select().from(localState).where(eq(localState.key, key));
  return schema.parse(row?.value ?? {});
}

/** Merges `patch` into the stored state and validates the result. */
export async function updateLocalState<State extends object>(
  { orm, changes }: Transaction,
  key: LocalStateKey,
  schema: z.ZodType<State>,
  patch: Partial<State>,
): Promise<void> {
  const state = await readLocalState(orm, key, schema);
  const value = schema.parse({ ...state, ...patch });
  await orm
    .insert(localState)
    .values({ key, value })
    .onConflictDoUpdate({ target: localState.key, set: { value } });
  changes.addTopic(key);
}
