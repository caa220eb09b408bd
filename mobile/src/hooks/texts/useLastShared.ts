import { useEffect, useState } from 'react';
import type { ClientText } from '@/src/lib/owed-texts';
import { onTextShared } from '@/src/services/texts';

/** The latest text to leave for another app since this screen opened. */
export function useLastShared(): ClientText | null {
  const [text, setText] = useState<ClientText | null>(null);
  useEffect(() => onTextShared(setText), []);
  return text;
}
