/** Encrypted storage for secrets such as the bearer token. */
export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
