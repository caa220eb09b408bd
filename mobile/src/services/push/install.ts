import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Registration } from './gateway';

const KEY = 'barbershop/install';

/** With no vendor to issue a token, the push id names this install. */
export async function registerInstall(): Promise<Registration> {
  const stored = await AsyncStorage.getItem(KEY);
  const pushId = stored ?? randomUUID();
  if (!stored) await AsyncStorage.setItem(KEY, pushId);
  return { pushId, platform: Platform.OS };
}
