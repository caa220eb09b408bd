import { payloadIn, type PushHandler } from './gateway';

export class Handlers {
  private readonly all = new Set<PushHandler>();

  add(handler: PushHandler): () => void {
    this.all.add(handler);
    return () => void this.all.delete(handler);
  }

  /** Anything that is not one of our payloads is ignored. */
  tell(data: unknown): void {
    const payload = payloadIn(data);
    if (payload) this.all.forEach((handler) => handler(payload));
  }
}
