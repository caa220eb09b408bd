import type { Refusal } from '@barbershop/rules/refusal';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useBook } from '@/src/hooks/useBook';
import { openingFor } from '@/src/lib/booking/opening';
import { checkValues } from '@/src/lib/booking/schema';
import type {
  BookingValues,
  FormRoute,
  Opening,
} from '@/src/lib/booking/values';
import { storeDraft, useDraft, waitingAt } from '@/src/services/booking-draft';
import { currentBook, newId, now } from '@/src/services/device';

interface Drafted {
  fields: UseFormReturn<BookingValues>;
  values: BookingValues;
  opening: Opening;
  /** Why the server sent this form back, if it did. */
  refusal?: Refusal;
}

function startAt(route: FormRoute): Omit<Drafted, 'fields'> {
  const waiting = waitingAt(route);
  if (waiting) return waiting;
  const opening = openingFor(currentBook(), route, newId(), now());
  return { opening, values: opening.initial };
}

/** The form's values: taken from a waiting draft or the route, and stored as they change. */
export function useDraftedValues(route: FormRoute): Drafted {
  const memberId = useBook((book) => book.me.id);
  const [start] = useState(() => startAt(route));
  const { opening, refusal } = start;
  const fields = useForm<BookingValues>({
    defaultValues: start.values,
    resolver: (typed) => checkValues(currentBook(), typed, opening),
  });
  const values = useWatch({ control: fields.control }) as BookingValues;
  const touched = JSON.stringify(values) !== JSON.stringify(opening.initial);

  useEffect(() => {
    if (useDraft.getState().waiting === start)
      useDraft.setState({ waiting: null });
  }, [start]);

  useEffect(() => {
    if (touched) storeDraft(memberId, { route, opening, values });
  }, [memberId, opening, route, touched, values]);

  useEffect(
    () => (touched ? () => storeDraft(memberId, null) : undefined),
    [memberId, touched],
  );

  return { fields, values, opening, refusal };
}
