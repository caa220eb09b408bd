import type { Transport } from '@barbershop/sync/ports';
import axios from 'axios';
import { afterPaint } from '@/src/lib/after-paint';
import { serverAddress } from '@/src/services/server-address';

// Phones wait for ever unless told otherwise.
const TIMEOUT_MS = 15_000;

export const transport: Transport = async (request) => {
  await afterPaint();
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
