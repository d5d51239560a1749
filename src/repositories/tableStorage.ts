import AsyncStorage from '@react-native-async-storage/async-storage';
import {TableName, Tables} from '../models/tables';

const FORMAT_PREFIX = 'v1:';

const keyOf = (name: TableName): string => FORMAT_PREFIX + name;

const ANY_FORMAT = /^v\d+:/;

export const readTable = (name: TableName): Promise<string | null> =>
  AsyncStorage.getItem(keyOf(name));

export const writeTable = <Name extends TableName>(
  name: Name,
  value: Tables[Name],
): Promise<void> => AsyncStorage.setItem(keyOf(name), JSON.stringify(value));

/** Keeps damaged text under a side key of its own. False if it was there already. */
export async function setAside(
  name: TableName,
  text: string,
): Promise<boolean> {
  const prefix = `${keyOf(name)}:damaged:`;
  const keys = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  const copies = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
  if (copies.includes(text)) {
    return false;
  }
  const last = Math.max(
    0,
    ...keys.map(key => Number(key.slice(prefix.length))),
  );
  await AsyncStorage.setItem(prefix + (last + 1), text);
  return true;
}

export async function eraseTables(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key =>
    ANY_FORMAT.test(key),
  );
  // AsyncStorage refuses an empty list.
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}
