/** Which server a phone talks to: the one typed at sign-in, else the build's. */
import { invalid } from '@barbershop/rules/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'barbershop/server';

let address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** An address as people type or paste it, as an origin. */
export function parseServerAddress(
  typed: string,
  allowHttp: boolean = __DEV__,
): string {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d+)?)(?:\/\S*)?$/.exec(
      typed.trim().toLowerCase(),
    ) ?? [];
  if (!host)
    throw invalid('Enter an address such as book.example.com', 'server');
  if (scheme === 'http' && !allowHttp) {
    throw invalid('The address must start with https://', 'server');
  }
  return `${scheme}://${host}`;
}

export async function loadServerAddress(): Promise<void> {
  address = (await AsyncStorage.getItem(KEY)) ?? address;
}

export async function setServerAddress(typed: string): Promise<void> {
  address = parseServerAddress(typed);
  await AsyncStorage.setItem(KEY, address);
}

export const serverAddress = (): string => address;
