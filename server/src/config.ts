/** The operator's settings, read from the environment. */
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { isLoopback } from './http/loopback';
import { OperatorError, reasonOf } from './operator-error';

export type Settings = Record<string, string | undefined>;

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | null;
  tls: { cert: Buffer; key: Buffer } | null;
  trustProxy: string[] | null;
  mail: { url: string; from: string } | null;
  reminderScanSeconds: number;
  authAttemptsPerMinute: number;
  requestsPerMinute: number;
  logLevel: string;
}

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const SECONDS = 'must be a number of seconds from 0.05 to 3600';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const schema = z.object({
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) !== 0 || z.hostname().safeParse(host).success,
      'must be an IP address or a host name',
    )
    .default('127.0.0.1'),
  PORT: whole(0, 65_535).default(3000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every((entry) => address.safeParse(entry).success),
      "must be the proxy's IP address or range, such as 127.0.0.1",
    )
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  REMINDER_SCAN_SECONDS: z.coerce
    .number(SECONDS)
    .min(0.05, SECONDS)
    .max(3600, SECONDS)
    .default(60),
  AUTH_ATTEMPTS_PER_MINUTE: whole(1, 1e12).default(20),
  REQUESTS_PER_MINUTE: whole(1, 1e12).default(12_000),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});
type Values = z.infer<typeof schema>;

function parse(settings: Settings): Values {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    settings[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const faults = error.issues.map((i) => `${String(i.path[0])} ${i.message}`);
  throw new OperatorError(`${faults.join('; ')}.`);
}

function pair(
  values: Values,
  first: 'TLS_CERT' | 'SMTP_URL',
  second: 'TLS_KEY' | 'MAIL_FROM',
): [string, string] | null {
  const [a, b] = [values[first], values[second]];
  if (a && b) return [a, b];
  if (a || b) throw new OperatorError(`Set both ${first} and ${second}.`);
  return null;
}

function readTls(certFile: string, keyFile: string): Config['tls'] {
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must be a matching pair of PEM files (${reasonOf(error)}).`,
    );
  }
}

export function readConfig(settings: Settings): Config {
  const values = parse(settings);
  const tls = pair(values, 'TLS_CERT', 'TLS_KEY');
  const mail = pair(values, 'SMTP_URL', 'MAIL_FROM');
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL ?? null,
    tls: tls && readTls(...tls),
    trustProxy: values.TRUST_PROXY ?? null,
    mail: mail && { url: mail[0], from: mail[1] },
    reminderScanSeconds: values.REMINDER_SCAN_SECONDS,
    authAttemptsPerMinute: values.AUTH_ATTEMPTS_PER_MINUTE,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
  };
}

export const isEncrypted = (config: Config): boolean =>
  config.tls !== null || config.trustProxy !== null;

export function assertSafeToServe(config: Config): void {
  if (isEncrypted(config) || isLoopback(config.host)) return;
  throw new OperatorError(
    `HOST ${config.host} would serve plain HTTP to the network: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that ends TLS.`,
  );
}
