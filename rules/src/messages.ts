/** The texts for clients, and the notifications for barbers. */
import { formatDay, formatTime } from './dates';
import type { NotificationKind, Shop } from './records';
import { dayOf } from './time';

export const PLACEHOLDERS = [
  'client',
  'date',
  'time',
  'barber',
  'shop',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** ASCII only: one other character makes an SMS hold 70 letters, not 160. */
export const DEFAULT_TEMPLATES = {
  confirmTemplate:
    'Hi {client}, you are booked at {shop} on {date} at {time} with {barber}. Reply YES to confirm.',
  reminderTemplate:
    'Hi {client}, a reminder: {date} at {time} with {barber} at {shop}. Let us know if you cannot make it.',
  cancelTemplate:
    'Hi {client}, your appointment at {shop} on {date} at {time} is cancelled. Reply to book another time.',
};
export type TemplateName = keyof typeof DEFAULT_TEMPLATES;

const BRACED = /\{([^{}]*)\}/g;

const placeholderIn = (inner: string): Placeholder | undefined =>
  PLACEHOLDERS.find((name) => name === inner.trim().toLowerCase());

export const unknownPlaceholders = (template: string): string[] =>
  (template.match(BRACED) ?? []).filter(
    (braced) => !placeholderIn(braced.slice(1, -1)),
  );

/** One pass, so that a client called `{time}` stays as typed. */
export const fillTemplate = (
  template: string,
  values: Record<Placeholder, string>,
): string =>
  template
    .replace(BRACED, (braced, inner: string) => {
      const name = placeholderIn(inner);
      return name ? values[name] : braced;
    })
    .replace(/[\u00a0\u202f]/g, ' ');

export interface Visit {
  start: number;
  barber: string;
}

/**
 * The text for one visit, or one text for a standing appointment's visits. A
 * visit whose time or barber differs from the first is spelt out after it.
 */
export function messageFor(
  template: string,
  shop: Pick<Shop, 'name' | 'timeZone' | 'hourCycle'>,
  client: string,
  visits: [Visit, ...Visit[]],
): string {
  const { barber, start } = visits[0];
  const time = formatTime(start, shop);
  const date = (visit: Visit): string =>
    formatDay(dayOf(visit.start, shop.timeZone));
  const usual = (visit: Visit): boolean =>
    visit.barber === barber && formatTime(visit.start, shop) === time;
  const text = fillTemplate(template, {
    client,
    barber,
    time,
    shop: shop.name,
    date: visits.filter(usual).map(date).join(', '),
  });
  const others = visits
    .filter((visit) => !usual(visit))
    .map(
      (visit) =>
        `${date(visit)} at ${formatTime(visit.start, shop)}` +
        (visit.barber === barber ? '' : ` with ${visit.barber}`),
    );
  return others.length ? `${text} Also: ${others.join(', ')}.` : text;
}

/** Clock times only: a notification can arrive late. */
export function notificationTitle(
  kind: NotificationKind,
  client: string,
  start: number,
  shop: Pick<Shop, 'timeZone' | 'hourCycle'>,
): string {
  const lead = kind === 'reminder' ? 'Remind' : 'Next up:';
  return `${lead} ${client} – ${formatTime(start, shop)}`;
}
