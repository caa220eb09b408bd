import type { ServerResponse } from 'node:http';
import type { Context } from '../context';
import type { Caller } from '../shops/session';
import { pull, type Pulled } from './pull';

const hasNews = ({ changes, removed, more, reset }: Pulled): boolean =>
  more || reset || Object.keys({ ...changes, ...removed }).length > 0;

/** Holds replies until there is something for their member. */
export class LongPolls {
  closing = false;
  private readonly releases = new Set<() => void>();

  constructor(private readonly context: Context) {}

  /** Answers every held request, and holds no more. */
  close(): void {
    this.closing = true;
    for (const release of this.releases) release();
  }

  async pull(
    caller: Caller,
    cursor: string | null,
    seconds: number,
    response: ServerResponse,
  ): Promise<Pulled> {
    const first = await pull(this.context, caller, cursor);
    let { page } = first;
    if (seconds === 0 || hasNews(page)) return page;

    let over = this.closing || response.destroyed;
    let wake = (): void => {};
    const release = () => {
      over = true;
      wake();
    };
    const timer = setTimeout(release, seconds * 1000);
    const { changes } = this.context.store;
    const stopListening = changes.listen(first.shopId, () => wake());
    this.releases.add(release);
    response.once('close', release);
    try {
      // It listens before each look, so no change falls between the two.
      while (!over) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        ({ page } = await pull(this.context, caller, page.cursor));
        if (hasNews(page)) break;
        await woken;
      }
      return page;
    } finally {
      clearTimeout(timer);
      stopListening();
      this.releases.delete(release);
      response.off('close', release);
    }
  }
}
