import { useAuthenticationStore } from './authentication';

/** False while `ownerId` is undefined, such as before the station has loaded. */
export function useIsOwner(ownerId: string | undefined): boolean {
  return useAuthenticationStore(({ user }) => ownerId !== undefined && user?.id === ownerId);
}
