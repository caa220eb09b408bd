/** What the engine needs from the device it runs on. */

/** The part of AsyncStorage in use. Only a single key's write is atomic. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  token?: string;
  signal?: AbortSignal;
  /** How long to wait for the whole reply. */
  timeoutMs?: number;
}

export interface HttpReply {
  status: number;
  body: unknown;
}

/** Resolves for every status, and rejects when no answer comes. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export interface Ports {
  storage: Storage;
  transport: Transport;
  clock: Clock;
  newId(): string;
}
