import type { KeyValueStorage } from './PlatformServices';

/** Parses the value of each key that starts with `keyPrefix`. */
export async function readJsonItems<Item>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Item[]> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(keyPrefix),
  );
  const texts = await Promise.all(keys.map(key => storage.getItem(key)));
  return texts.filter(text => text !== null).map(text => JSON.parse(text));
}
