import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { STORAGE_KEYS } from '../config/storageKeys';

/** A random id, made once for this installation or browser profile. */
export async function installationId(): Promise<string> {
  const id = (await AsyncStorage.getItem(STORAGE_KEYS.installation)) ?? randomUUID();
  await AsyncStorage.setItem(STORAGE_KEYS.installation, id);
  return id;
}
