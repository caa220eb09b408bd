/** Wakes whoever in this process is waiting for a shop to change. */
export class Changes {
  private readonly listeners = new Map<string, Set<() => void>>();

  /** Returns the function that stops listening. */
  listen(shopId: string, listener: () => void): () => void {
    const ofShop = this.listeners.get(shopId) ?? new Set();
    this.listeners.set(shopId, ofShop.add(listener));
    return () => {
      if (ofShop.delete(listener) && ofShop.size === 0) {
        this.listeners.delete(shopId);
      }
    };
  }

  wake(shopId: string): void {
    for (const listener of this.listeners.get(shopId) ?? []) listener();
  }

  wakeAll(): void {
    for (const shopId of this.listeners.keys()) this.wake(shopId);
  }
}
