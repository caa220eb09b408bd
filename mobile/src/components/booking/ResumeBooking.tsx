import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { loadDraft, useDraft } from '@/src/services/booking-draft';

/** Reopens a form that the server refused, or that was open when the app was closed. */
export function ResumeBooking(): null {
  const memberId = useBook((book) => book.me.id);
  const waiting = useDraft((state) => state.waiting);
  // A notification may have opened another screen, which comes first.
  const onAgenda = usePathname() === '/agenda';
  const due = onAgenda || waiting?.refusal ? waiting : null;
  const reopened = useRef<typeof due>(null);

  useEffect(() => {
    void loadDraft(memberId);
    return () => useDraft.setState({ memberId: null, waiting: null });
  }, [memberId]);

  useEffect(() => {
    if (!due || due === reopened.current) return;
    reopened.current = due;
    router.push(due.route);
  }, [due]);

  return null;
}
