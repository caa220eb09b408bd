import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '@barbershop/rules/time';
import { act } from './actions';
import { checkAll, checkNothingVanished } from './checks';
import { diceFor } from './dice';
import { Network } from './network';
import { Phone } from './phone';
import { Time } from './time';

const STEPS = 160;
const OPENING = Date.parse('2027-06-08T13:00:00Z');

const isBusy = ({ request, reply }) => reply || !request.body?.wait;

async function relaunch(phone) {
  await phone.launch();
  checkNothingVanished(phone);
}

async function step(world) {
  const { dice, network, time, phones, server } = world;
  network.prune();
  const phone = dice.pick(phones);
  // Mostly requests with something in them, as long polls seldom return.
  const busy = network.flights.filter(isBusy);
  const flight = dice.pick(
    dice.chance(0.8) && busy.length ? busy : network.flights,
  );
  await dice.weighted([
    [300, () => act(phone, world)],
    [480, () => flight && network.advance(flight)],
    [25, () => flight && network.drop(flight, dice.chance(0.5))],
    [20, () => flight && network.duplicate(flight)],
    [15, () => flight && network.breakWith503(flight)],
    [60, () => time.pass(dice.pick([50, 400, 1600, 11_000]))],
    [4, () => time.pass(20 * MINUTE)],
    [25, () => (phone.offline = dice.chance(0.4))],
    [8, () => (phone.skew = dice.int(-5, 5) * HOUR)],
    [10, () => relaunch(phone)],
    [30, () => (phone.storage.writesLeft = dice.int(0, 5))],
    [0.3, () => server.restart()],
  ])();
  for (const killed of phones.filter(({ storage }) => storage.dead))
    await relaunch(killed);
}

/** Delivers everything but the long polls. */
async function flush(network) {
  for (;;) {
    network.prune();
    const flight = network.flights.find(isBusy);
    if (!flight) return;
    await network.advance(flight);
  }
}

/** A good network, until nothing is pending and every phone has heard the last change. */
async function calm({ network, phones }) {
  for (const phone of phones) {
    phone.offline = false;
    phone.storage.writesLeft = Infinity;
  }
  // A phone whose request was dropped without a word has to time out first.
  await network.time.pass(MINUTE);
  const settled = ({ device }) =>
    device.state.online && device.state.book && !device.state.unsynced.size;
  for (let round = 0, quiet = 0; quiet < 2; round++) {
    assert.ok(round < 30, 'The phones never became quiet');
    const ruled = network.rulings.length;
    phones.forEach(({ device }) => device.engine?.pacer.wake());
    await network.time.pass(phones.every(settled) ? 0 : 16_000);
    await flush(network);
    quiet =
      phones.every(settled) && network.rulings.length === ruled ? quiet + 1 : 0;
  }
}

/** One shop's day. It resolves to every ruling that the server gave. */
export async function simulate(server, seed) {
  const dice = diceFor(seed);
  const time = new Time(OPENING + HOUR);
  const network = new Network(server, time);
  const world = { dice, time, network, server, opening: OPENING, crashes: [] };
  try {
    const [owner, ...barbers] = await server.openShop(dice, time);
    world.phones = [];
    for (const member of [owner, owner, ...barbers]) {
      const phone = new Phone(world, member, await server.signIn(member));
      phone.skew = dice.int(-5, 5) * HOUR;
      world.phones.push(phone);
      await phone.launch();
    }
    await flush(network);
    for (let count = 0; count < STEPS; count++) await step(world);
    await calm(world);
    assert.deepEqual(world.crashes, []);
    await checkAll(world);
    return network.rulings;
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  }
}
