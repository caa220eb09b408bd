/** Lets everything that is ready to run, run. */
export const drain = () => new Promise((resolve) => setImmediate(resolve));

/** True time, which moves only when told to. */
export class Time {
  timers = new Set();

  constructor(public now) {}

  after(ms, run) {
    const timer = { at: this.now + ms, run };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  async pass(ms) {
    this.now += ms;
    for (const timer of [...this.timers].sort((a, b) => a.at - b.at)) {
      if (timer.at <= this.now && this.timers.delete(timer)) timer.run();
    }
    await drain();
  }
}
