import { create } from 'zustand';
import type { KeyValueStorage } from '../platform/keyValueStorage';

/**
 * A zustand store that is saved per user, synchronously, on every write. `formatVersion` is part of
 * the storage key, so a release never overwrites data in a format that it cannot read.
 */
export function createUserStore<State extends object>(
  name: string,
  formatVersion: number,
  initialState: State,
) {
  const useStore = create<State>(() => initialState);
  const getKey = (userId: string) => `${name}.v${formatVersion}.${userId}`;
  let target: { storage: KeyValueStorage; key: string } | undefined;

  return {
    useStore,
    open(storage: KeyValueStorage, userId: string): void {
      target = { storage, key: getKey(userId) };
      useStore.setState(JSON.parse(storage.getItem(target.key) ?? 'null') ?? initialState, true);
    },
    write(state: State): void {
      if (!target) throw new Error(`Store "${name}" was written without a signed-in user`);
      target.storage.setItem(target.key, JSON.stringify(state));
      useStore.setState(state, true);
    },
    erase(storage: KeyValueStorage, userId: string): void {
      storage.removeItem(getKey(userId));
    },
    close(): void {
      target = undefined;
      useStore.setState(initialState, true);
    },
  };
}
