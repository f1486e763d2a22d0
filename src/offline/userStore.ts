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
  let target: { storage: KeyValueStorage; key: string } | undefined;

  return {
    useStore,
    open(storage: KeyValueStorage, userId: string): void {
      target = { storage, key: `${name}.v${formatVersion}.${userId}` };
      useStore.setState(JSON.parse(storage.getItem(target.key) ?? 'null') ?? initialState, true);
    },
    write(state: State): void {
      if (!target) throw new Error(`Store "${name}" was written without a signed-in user`);
      target.storage.setItem(target.key, JSON.stringify(state));
      useStore.setState(state, true);
    },
    erase(): void {
      target?.storage.removeItem(target.key);
    },
    close(): void {
      target = undefined;
      useStore.setState(initialState, true);
    },
  };
}
