/** Synchronous, persistent storage. Its method names match those that zustand and React Query expect. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
