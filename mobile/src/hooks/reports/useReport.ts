import type { Day } from '@barbershop/rules/records';
import {
  buildReport,
  reportPeriod,
  type Period,
  type Report,
  type ReportPeriod,
} from '@barbershop/rules/reports';
import { iso } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { useIsFocused } from '@react-navigation/native';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useServerRead } from '@/src/hooks/useServerRead';
import { barberName } from '@/src/lib/lookups';
import { device } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';

export type ReportState =
  | { state: 'loading' }
  | { state: 'offline'; retry: () => void }
  | {
      state: 'ready';
      report: Report;
      /** Payments and voids that have yet to reach the server that counted. */
      pending: number;
      updating: boolean;
    };

const fromBook = (book: Book, span: ReportPeriod): Report =>
  buildReport(
    span,
    {
      payments: book.payments.values(),
      appointments: book.appointments.values(),
    },
    {
      currency: book.shop.currency,
      forOwner: book.me.role === 'owner',
      serviceName: (id) => book.services.get(id)?.name,
      barberName: (id) => barberName(book, id),
    },
  );

function pendingIn(
  book: Book,
  ids: ReadonlySet<string>,
  { start, end }: ReportPeriod,
): number {
  return [...ids].filter((id) => {
    const paidAt = book.payments.get(id)?.paidAt;
    return !!paidAt && paidAt >= iso(start) && paidAt < iso(end);
  }).length;
}

/** From the phone when it holds the whole period, else from the server. */
export function useReport(period: Period, date: Day): ReportState {
  const book = useFocusedBook();
  const focused = useIsFocused();
  const online = useDevice((state) => state.online);
  const span = reportPeriod(period, date, book.shop.timeZone);
  const pending = useDevice(({ unsynced }) => pendingIn(book, unsynced, span));
  const held = span.start >= book.coveredFrom;
  const local = fromBook(book, span);

  const subject = `${period} ${date} ${book.shop.timeZone}`;
  const { data, isError, isFetching, refetch } = useServerRead<Report>({
    // When the part that the phone holds changes, the server is asked again.
    queryKey: [
      'report',
      subject,
      [local.earnings, local.appointmentCount, local.noShowRate, pending],
    ],
    queryFn: () =>
      device.request({
        method: 'GET',
        path: '/reports',
        query: { period, date },
      }),
    // Each return to the tab asks again too.
    enabled: !held && online && focused,
    placeholderData: (earlier, query) =>
      query?.queryKey[1] === subject ? earlier : undefined,
  });

  if (held)
    return { state: 'ready', report: local, pending: 0, updating: false };
  if (!online || (isError && !isFetching)) {
    const retry = (): void => {
      device.engine?.pacer.wake();
      void refetch();
    };
    return { state: 'offline', retry };
  }
  return data
    ? { state: 'ready', report: data, pending, updating: isFetching }
    : { state: 'loading' };
}
