import type { Book } from '@barbershop/sync/book';
import { useDevice } from '@/src/store/useDevice';

// At sign-out a screen's selectors run once more before it unmounts.
let latest = useDevice.getState().book;
useDevice.subscribe(({ book }) => {
  latest = book ?? latest;
});

/** A part of the shop, for screens inside it. `select` must return a stable value. */
export function useBook<Part>(select: (book: Book) => Part): Part {
  return useDevice((state) => {
    const book = state.book ?? latest;
    if (!book) throw new Error('useBook needs an open shop');
    return select(book);
  });
}

export const useIsOwner = (): boolean =>
  useBook((book) => book.me.role === 'owner');
