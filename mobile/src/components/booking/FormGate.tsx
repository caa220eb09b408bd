import { STATUS_WORDS, isFinal } from '@barbershop/rules/status';
import type { Book } from '@barbershop/sync/book';
import { router, type Href } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement, ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { subjectId } from '@/src/lib/booking/opening';
import { titleOf } from '@/src/lib/booking/wording';
import type { FormRoute } from '@/src/lib/booking/values';
import { bookableBarbers, servicesOnOffer } from '@/src/lib/lookups';
import { useDraft } from '@/src/services/booking-draft';

interface Obstacle {
  title: string;
  message: string;
  action?: string;
  href?: Href;
}

function obstacleTo(book: Book, route: FormRoute): Obstacle | null {
  const id = subjectId(route);
  const subject = book.appointments.get(id ?? '');
  if (id ? !subject : route.pathname !== '/book') {
    return {
      title: t('booking.blocked.gone'),
      message: t('booking.blocked.goneHint'),
    };
  }
  if (subject && route.pathname === '/reschedule' && isFinal(subject.status)) {
    const status = STATUS_WORDS[subject.status];
    return {
      title: t('booking.blocked.final'),
      message: t('booking.blocked.finalHint', { status }),
      action: t('booking.title.again'),
      href: `/book-again?id=${subject.id}`,
    };
  }
  if (subject && route.pathname !== '/book-again') return null;
  if (!servicesOnOffer(book.services).length) {
    const title = t('booking.blocked.noServices');
    return book.me.role === 'owner'
      ? {
          title,
          message: t('booking.blocked.noServicesHint'),
          action: t('booking.blocked.addService'),
          href: '/services',
        }
      : { title, message: t('booking.blocked.noServicesBarber') };
  }
  if (bookableBarbers(book).length) return null;
  return {
    title: t('booking.blocked.noBarbers'),
    message: t('booking.blocked.noBarbersHint'),
    action: t('booking.blocked.openTeam'),
    href: '/team',
  };
}

interface Props {
  route: FormRoute;
  children: ReactNode;
}

export function FormGate({ route, children }: Props): ReactElement | null {
  const draftRead = useDraft((state) => state.memberId !== null);
  const obstacle = useBook(useShallow((book: Book) => obstacleTo(book, route)));
  if (!draftRead) return null;
  if (!obstacle) return <>{children}</>;
  const { title, message, action, href } = obstacle;
  return (
    <Screen title={titleOf(route)} back>
      <EmptyState icon={CalendarX} title={title} message={message}>
        {action && href && (
          <Button label={action} onPress={() => router.push(href)} />
        )}
      </EmptyState>
    </Screen>
  );
}
