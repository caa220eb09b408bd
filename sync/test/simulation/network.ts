import { drain } from './time';

const UNAVAILABLE = {
  status: 503,
  body: { code: 'unavailable', message: 'Try again' },
};

/** Holds each request and reply until the run moves, drops or repeats it. */
export class Network {
  flights = [];
  /** Each op's results in the order that the server gave them. */
  rulings = [];

  constructor(
    private server,
    private time,
  ) {}

  transportFor(phone, isAlive) {
    return (request) =>
      new Promise((resolve, reject) => {
        if (!isAlive()) return;
        if (phone.offline) return reject(new Error('Offline'));
        const fail = () => {
          flight.waiting = false;
          if (isAlive()) reject(new Error('No answer'));
        };
        const cancel = this.time.after(request.timeoutMs ?? 15_000, fail);
        // The sender may give up, but what it sent stays on its way.
        request.signal?.addEventListener('abort', fail);
        const flight = {
          request,
          waiting: true,
          fail,
          answer: (reply) => {
            cancel();
            if (isAlive()) resolve(reply);
          },
        };
        this.flights.push(flight);
      });
  }

  /** A long poll that nobody waits for can no longer change anything. */
  prune() {
    this.flights = this.flights.filter(
      ({ request, waiting, reply }) =>
        waiting || !(reply || request.body?.wait),
    );
  }

  remove(flight) {
    this.flights = this.flights.filter((other) => other !== flight);
  }

  /** Takes a request to the server, or its reply back. */
  async advance(flight) {
    if (flight.reply) {
      this.remove(flight);
      flight.answer(flight.reply);
    } else {
      const { body } = flight.request;
      flight.reply = await this.server.send({
        ...flight.request,
        body: body && { ...body, wait: undefined },
      });
      flight.reply.body?.results?.forEach((result, index) => {
        this.rulings.push({ op: body.ops[index], result, at: this.time.now });
      });
    }
    await drain();
  }

  duplicate(flight) {
    this.flights.push({
      request: flight.request,
      waiting: true,
      fail() {},
      answer() {},
    });
  }

  /** Before or after the server has seen it. */
  breakWith503(flight) {
    flight.reply = UNAVAILABLE;
  }

  async drop(flight, silently) {
    this.remove(flight);
    if (!silently) flight.fail();
    await drain();
  }
}
