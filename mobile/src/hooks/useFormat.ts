import { useBook } from '@/src/hooks/useBook';
import { formatFor, type Format } from '@/src/lib/format';

export const useFormat = (): Format => useBook((book) => formatFor(book.shop));
