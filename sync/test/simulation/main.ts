/** `npm run simulate -- [first seed] [last seed]`: shares the seeds among the cores. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { simulate } from './run';
import { SimulatedServer } from './server';

const [first = 1, last = process.argv[2] ? first : 10_000, stride] =
  process.argv.slice(2).map(Number);

if (stride) {
  const server = await new SimulatedServer().start();
  try {
    for (let seed = first; seed <= last; seed += stride)
      await simulate(server, seed);
  } finally {
    await server.close();
  }
} else {
  const cores = Math.min(availableParallelism(), last - first + 1);
  const exits = await Promise.all(
    Array.from({ length: cores }, (_, core) =>
      once(
        fork(import.meta.filename, [first + core, last, cores].map(String)),
        'exit',
      ),
    ),
  );
  process.exitCode = Number(exits.some(([code]) => code !== 0));
  if (!process.exitCode) console.log(`Seeds ${first} to ${last} passed`);
}
