/** Valid requests for every route, spoilt in places that their schemas name. */
import { randomUUID } from 'node:crypto';
import type { SyncReply } from '@barbershop/rules/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { databases } from './support/databases';
import {
  busyShop,
  opOf,
  requestOf,
  samplesFor,
  type Sample,
} from './support/routes';
import { testServer } from './support/server';
import { snapshot } from './support/snapshot';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 20);

interface Schema {
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
}
interface Operation {
  parameters?: { in: string; name: string }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}
type Path = (string | number)[];

const pathsIn = (schema: Schema = {}, at: Path): Path[] => [
  at,
  ...Object.entries(schema.properties ?? {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...at, key]),
  ),
  ...(schema.items ? pathsIn(schema.items, [...at, 0]) : []),
  ...(schema.anyOf ?? []).flatMap((option) => pathsIn(option, at).slice(1)),
];

const placesOf = ({ parameters = [], requestBody }: Operation): Path[] => [
  ...parameters.map((one) =>
    one.in === 'path' ? ['id'] : ['query', one.name],
  ),
  ...pathsIn(requestBody?.content['application/json'].schema, ['body']),
];

function withValue(
  holder: unknown,
  [key, ...rest]: Path,
  value: unknown,
): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(
    typeof key === 'number' ? [] : {},
    typeof holder === 'object' && holder,
  );
  return Object.assign(copy, {
    [key]: withValue(Reflect.get(copy, key), rest, value),
  });
}

const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    {},
    [],
    [null],
    [[]],
    { length: 1 },
    { toString: 1 },
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b@c.de',
    '\ud800',
    '%_\\',
    "'; --",
    'constructor',
    '__proto__',
    'x'.repeat(5000),
  ],
  ...[
    '-1',
    '1e3',
    'NaN',
    '999999999.99',
    '0.001',
    '24:00',
    '25:61',
    'Etc/Unknown',
  ],
  ...[
    '2027-02-30',
    '1900-01-01',
    '2199-12-31',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
  ],
  ...[
    '2199-12-31T23:59:59.999999Z',
    '2027-03-14T07:00:00Z',
    '00000000-0000-0000-0000-000000000000',
  ],
  { 1: [{ open: '24:00', close: '00:00' }] },
  { 1: [{ open: '09:00', close: '09:00' }], 9: [] },
];
const anyValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom<unknown>(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

/** Sets one or two of `places` in `whole` to a value that hardly belongs. */
const spoilt = <Whole>(whole: Whole, places: Path[]) =>
  fc
    .array(fc.tuple(fc.constantFrom(...places), anyValue), {
      minLength: 1,
      maxLength: 2,
    })
    .map((changes) =>
      changes.reduce(
        (all, [path, value]) => withValue(all, path, value) as Whole,
        whole,
      ),
    );

const asText = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');

function asRequest(route: string, { id, query, body }: Sample) {
  const pairs = Object.entries(query ?? {}).map(([key, value]) => [
    key,
    asText(value),
  ]);
  return requestOf(route, {
    id: new URLSearchParams({ id: asText(id) }).toString().slice('id='.length),
    query: Object.fromEntries(pairs),
    body: route.startsWith('GET') ? undefined : body,
  });
}

describe.each(databases)('malformed requests on $name', (database) => {
  async function scene() {
    const server = await testServer(database);
    const shop = await busyShop(server);
    const credentials = { email: 'eve@example.com', password: 'long enough' };
    const samples: Record<string, Sample> = {
      'GET /health': {},
      'POST /auth/signup': { body: credentials },
      'POST /auth/login': { body: credentials },
      'POST /auth/reset': { body: { ...credentials, code: '12345678' } },
      'POST /auth/refresh': { body: { refreshToken: 'unknown' } },
      'POST /auth/logout': { body: { refreshToken: 'unknown' } },
      ...samplesFor(shop),
    };
    const { paths } = await server.get<{
      paths: Record<string, Record<string, Operation>>;
    }>('/openapi.json');
    const places = new Map(
      Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => [
          `${method.toUpperCase()} ${path}`,
          placesOf(operation),
        ]),
      ),
    );
    expect(Object.keys(samples).sort()).toEqual([...places.keys()].sort());

    const stored = () => snapshot(server.context.store.db);
    async function expectAllOrNothing(send: () => Promise<number>) {
      const before = await stored();
      const status = await send();
      expect(status, server.logLines.join()).toBeLessThan(500);
      if (status >= 400) expect(await stored()).toEqual(before);
    }
    return { server, shop, samples, places, expectAllOrNothing };
  }

  it('never gives a 5xx or a partial write', { timeout: 600_000 }, async () => {
    const { server, shop, samples, places, expectAllOrNothing } = await scene();
    let newcomers = 0;
    for (const [route, sample] of Object.entries(samples)) {
      const forNewcomer =
        route === 'POST /shops' || route === 'POST /invites/redeem';
      const property = fc.asyncProperty(
        spoilt(sample, places.get(route)!),
        async (bad) => {
          const user = forNewcomer
            ? await server.signUp(`${newcomers++}@example.com`)
            : shop.olga;
          const client = route.includes('/auth/') ? server : user;
          await expectAllOrNothing(
            async () => (await client.send(...asRequest(route, bad))).status,
          );
        },
      );
      await fc.assert(property, { seed, numRuns, endOnFailure: true });
    }
  });

  it('nor does a malformed op', { timeout: 600_000 }, async () => {
    const { shop, samples, places, expectAllOrNothing } = await scene();
    for (const [route, sample] of Object.entries(samples)) {
      const op = opOf(route, sample);
      if (!op) continue;
      const inOp = [
        ...['table', 'op', 'createdAt', 'interactive', 'group'].map((key) => [
          key,
        ]),
        ...['id', 'updatedAt', 'undo'].map((key) => ['payload', key]),
        ...places.get(route)!.map(([, ...path]) => ['payload', ...path]),
      ];
      const property = fc.asyncProperty(spoilt(op, inOp), (bad) =>
        expectAllOrNothing(async () => {
          const ops = [{ ...bad, id: randomUUID() }];
          const { status, body } = await shop.olga.send<SyncReply>(
            'POST',
            '/sync',
            { ops },
          );
          const [result] = body.results ?? [];
          // A conflict is the one 409 that stores its booking.
          return result?.code === 'conflict' ? 201 : (result?.status ?? status);
        }),
      );
      await fc.assert(property, { seed, numRuns, endOnFailure: true });
    }
  });
});
