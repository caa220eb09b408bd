import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { TextRequest } from '@/src/lib/owed-texts';

const ALWAYS_SMS = 'barbershop/always-sms';

interface TextsState {
  /** The text shown in the app, because nothing else could take it. */
  shown: TextRequest | null;
  /** How many forms are open. No text opens over one. */
  holds: number;
  /** This device's choice, whoever is signed in. */
  alwaysSms: boolean;
}

export const useTexts = create<TextsState>(() => ({
  shown: null,
  holds: 0,
  alwaysSms: false,
}));

export async function loadAlwaysSms(): Promise<void> {
  useTexts.setState({ alwaysSms: !!(await AsyncStorage.getItem(ALWAYS_SMS)) });
}

export async function setAlwaysSms(alwaysSms: boolean): Promise<void> {
  useTexts.setState({ alwaysSms });
  await AsyncStorage.setItem(ALWAYS_SMS, alwaysSms ? 'yes' : '');
}
