import type { Transport } from '@barbershop/sync/ports';
import axios from 'axios';
import { Platform } from 'react-native';
import { serverAddress } from '@/src/services/server-address';

// Phones wait for ever unless told otherwise.
const TIMEOUT_MS = 15_000;

export const transport: Transport = async (request) => {
  // A browser then paints first. A phone may hold timers while in the background.
  if (Platform.OS === 'web') await new Promise((next) => setTimeout(next));
  const { status, data } = await axios.request<unknown>({
    baseURL: serverAddress(),
    url: request.path,
    method: request.method,
    params: request.query,
    data: request.body,
    headers: request.token ? { Authorization: `Bearer ${request.token}` } : {},
    signal: request.signal,
    timeout: request.timeoutMs ?? TIMEOUT_MS,
    validateStatus: null,
  });
  return { status, body: data };
};
