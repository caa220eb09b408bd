/** A real touch through the browser's input pipeline, so that scrolling competes with it. */
import type { CDPSession, Locator, Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('The target is not on the screen');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export class Finger {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private at: Point,
  ) {}

  static async down(page: Page, at: Point): Promise<Finger> {
    const finger = new Finger(
      page,
      await page.context().newCDPSession(page),
      at,
    );
    await finger.send('touchStart', [at]);
    return finger;
  }

  async moveBy(x: number, y: number, steps = 8): Promise<void> {
    const from = this.at;
    for (let step = 1; step <= steps; step++) {
      this.at = {
        x: from.x + (x * step) / steps,
        y: from.y + (y * step) / steps,
      };
      await this.send('touchMove', [this.at]);
    }
  }

  /** Stays put for a second's worth of frames, however slow the machine is. */
  async rest(): Promise<void> {
    await this.page.evaluate(`(async () => {
      for (let frame = 0; frame < 60; frame++) await new Promise(requestAnimationFrame);
    })()`);
  }

  lift(): Promise<void> {
    return this.send('touchEnd', []);
  }

  /** The system takes the touch away, as for an incoming call. */
  interrupt(): Promise<void> {
    return this.send('touchCancel', []);
  }

  private async send(
    type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`,
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
