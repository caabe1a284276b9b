import AsyncStorage from "@react-native-async-storage/async-storage";

/** Raise this when a released stored shape changes, and migrate the earlier versions in parseStoredValue. */
const STORAGE_SCHEMA_VERSION = 1;

type StorageArea = "cache" | "draft" | "outbox";

/** Sign-out clears a user's cache, and keeps their drafts and outbox. Without `name`, returns the area's prefix. */
export function buildStorageKey(area: StorageArea, userId: string, name = ""): string {
  return `siteway:${area}:${userId}:${name}`;
}

function parseStoredValue<Value>(key: string, text: string): Value {
  const { schemaVersion, value } = JSON.parse(text) as { schemaVersion: number; value: Value };
  if (schemaVersion !== STORAGE_SCHEMA_VERSION) {
    throw new Error(`Unsupported schemaVersion ${schemaVersion} in ${key}; expected ${STORAGE_SCHEMA_VERSION}`);
  }
  return value;
}

/** An unreadable value is skipped and stays in storage, so it cannot make the others unavailable. */
async function readValues<Value>(keys: string[]): Promise<Value[]> {
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([key, text]) => {
    try {
      return text === null ? [] : [parseStoredValue<Value>(key, text)];
    } catch (error) {
      console.warn(`Skipped unreadable storage key ${key}`, error);
      return [];
    }
  });
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readStoredValue<Value>(key: string): Promise<Value | undefined> {
  const [value] = await readValues<Value>([key]);
  return value;
}

export async function readStoredValues<Value>(prefix: string): Promise<Value[]> {
  return readValues<Value>(await listKeys(prefix));
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, value }));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeStoredValues(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  await Promise.all(keys.map(removeStoredValue));
}
