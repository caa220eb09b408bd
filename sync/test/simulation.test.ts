import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Cache } from '../src/cache';
import { Outbox } from '../src/outbox';
import { simulate } from './simulation/run';
import { SimulatedServer } from './simulation/server';

const SLOW = 600_000;
let server;

beforeEach(async () => {
  server = await new SimulatedServer().start();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.close();
});

async function run(first, last) {
  const rulings = [];
  for (let seed = first; seed <= last; seed++)
    rulings.push(...(await simulate(server, seed)));
  return rulings.map(({ result }) => result.code ?? result.status);
}

test(
  '200 troubled days lose and double nothing',
  { timeout: SLOW },
  async () => {
    expect([...new Set(await run(1, 200))]).toEqual(
      expect.arrayContaining([
        200,
        201,
        'overlap',
        'conflict',
        'superseded',
        'final',
        'already_paid',
      ]),
    );
  },
);

test('a seed repeats its day', { timeout: SLOW }, async () => {
  const once = await run(7, 9);
  await server.close();
  server = await new SimulatedServer().start();
  expect(await run(7, 9)).toEqual(once);
});

test('it catches an outbox that is not stored', { timeout: SLOW }, async () => {
  vi.spyOn(Outbox.prototype, 'load').mockResolvedValue();
  await expect(run(1, 50)).rejects.toThrow(
    /^Seed \d+: .*(vanished|Lost without a word)/,
  );
});

test(
  'it catches a cursor that is stored before its rows',
  { timeout: SLOW },
  async () => {
    const { save } = Cache.prototype;
    vi.spyOn(Cache.prototype, 'save').mockImplementation(
      async function (snapshot, deltas) {
        if (deltas) await save.call(this, snapshot, []);
        return save.call(this, snapshot, deltas);
      },
    );
    await expect(run(1, 50)).rejects.toThrow(/^Seed \d+: /);
  },
);
