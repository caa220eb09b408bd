import { Refusal } from '@barbershop/rules/refusal';
import { Device } from '../../src/device';
import { FORMAT, FORMAT_KEY, SESSION_KEY } from '../../src/keys';
import { memoryStorage } from '../support/storage';
import { drain } from './time';

/** A real `Device` on simulated storage, network and clock. */
export class Phone {
  offline = false;
  skew = 0;
  /** Every save that this phone's user saw go through. */
  saves = [];

  constructor(
    private world,
    public member,
    signIn,
  ) {
    this.disk = new Map([
      [FORMAT_KEY, String(FORMAT)],
      [SESSION_KEY, JSON.stringify(signIn)],
    ]);
  }

  get book() {
    return this.storage.dead ? null : this.device.state.book;
  }

  /** Kills the app if it runs, and opens it. */
  async launch() {
    const { time, network, dice } = this.world;
    if (this.storage) this.storage.writesLeft = -1;
    const storage = (this.storage = memoryStorage(this.disk));
    const isAlive = () => !storage.dead;
    this.device = new Device(
      {
        storage,
        transport: network.transportFor(this, isAlive),
        newId: dice.id,
        clock: {
          now: () => time.now + this.skew,
          after: (ms, run) => time.after(ms, () => isAlive() && run()),
        },
      },
      { changed() {}, noticed() {} },
    );
    await this.device.start();
    await drain();
  }

  async save(changes, awaitVerdict) {
    const { engine } = this.device;
    engine.save(changes, { awaitVerdict }).then(
      ({ verdict }) => {
        const save = {
          ops: engine.outbox.entries.at(-1).pending,
          verdict: undefined,
        };
        this.saves.push(save);
        verdict.then((refusal) => (save.verdict = refusal));
      },
      (error) => {
        if (!(error instanceof Refusal)) this.world.crashes.push(error);
      },
    );
    await drain();
  }
}
