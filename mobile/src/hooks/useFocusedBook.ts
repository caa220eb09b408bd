import type { Book } from '@barbershop/sync/book';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { currentBook } from '@/src/services/device';

/**
 * The whole book while the screen is in front, and the last one it showed
 * while it is not, so that a hidden tab adds nothing to the cost of a save.
 */
export function useFocusedBook(): Book {
  const focused = useIsFocused();
  const live = useBook((book) => (focused ? book : null));
  const [held, hold] = useState(currentBook);
  if (live && live !== held) hold(live);
  return live ?? held;
}
