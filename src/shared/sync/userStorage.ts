import type { PlatformServices } from '../services';

interface UserPaths {
  root: string;
  /** Directories. */
  queries: string;
  files: string;
  /** Keys, or their prefix, in key-value storage. */
  outbox: string;
  selectedHome: string;
  /** A prefix of both keys and directories. */
  imports: string;
}

/** A change to a stored format needs a new version here, and a migration. */
export function getUserPaths(userId: string): UserPaths {
  const root = `users/${userId}`;
  return {
    root,
    queries: `${root}/queries/v1`,
    files: `${root}/files/v1`,
    outbox: `${root}/outbox/v1/`,
    selectedHome: `${root}/selectedHome`,
    imports: `${root}/imports/v1/`,
  };
}

/** Removes everything of one user from the phone, unsent edits included. */
export async function removeUserData(
  { files, keyValueStorage }: PlatformServices,
  userId: string,
): Promise<void> {
  const { root } = getUserPaths(userId);
  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(`${root}/`),
  );
  await Promise.all([
    files.removePath(root),
    ...keys.map(key => keyValueStorage.removeItem(key)),
  ]);
}

export async function hasUnsentData(
  { keyValueStorage }: PlatformServices,
  userId: string,
): Promise<boolean> {
  const { outbox, imports } = getUserPaths(userId);
  const keys = await keyValueStorage.getAllKeys();
  return keys.some(key => key.startsWith(outbox) || key.startsWith(imports));
}
