import { toAmount } from './money';
import type { Client, ClientFigures } from './records';
import { patched, touched, type Scene } from './scene';
import type { ClientPatch, NewClient } from './schemas/clients';
import { DAY, iso } from './time';

export const DELETED_CLIENT = 'Deleted client';
export const FORMER_BARBER = 'Former barber';

export const noFigures = (currency: string): ClientFigures => ({
  completed: 0,
  noShow: 0,
  cancelled: 0,
  lastVisit: null,
  averageRating: null,
  ratingCount: 0,
  totalSpent: toAmount(0, currency),
  lastServiceIds: [],
  usualWeeks: null,
});

/** From 0 to 1, or null with nothing to count. */
export function attendance({
  completed,
  noShow,
  cancelled,
}: ClientFigures): number | null {
  const all = completed + noShow + cancelled;
  return all ? completed / all : null;
}

/** How many of the latest visits `usualWeeks` looks at. */
export const RHYTHM_VISITS = 6;

/** The median gap between the latest visits, given by their starts. */
export function usualWeeks(starts: number[]): number | null {
  const latest = [...starts].sort((a, b) => b - a).slice(0, RHYTHM_VISITS);
  const gaps = latest
    .slice(1)
    .map((start, index) => (latest[index] ?? start) - start)
    .sort((a, b) => a - b);
  const median = gaps[Math.floor((gaps.length - 1) / 2)];
  return median === undefined
    ? null
    : Math.max(1, Math.round(median / (7 * DAY)));
}

const NO_DETAILS = {
  phone: null,
  birthday: null,
  preferences: '',
  favouriteMemberId: null,
  favouriteServiceIds: [],
};

/** A deleted client as anyone sees them. */
export const maskDeleted = (client: Client): Client =>
  client.deletedAt
    ? { ...client, ...NO_DETAILS, name: DELETED_CLIENT }
    : client;

/** `patch.phone` has been through `parsePhone`, as has a new client's. */
export function changeClient(
  current: Client,
  patch: ClientPatch,
  scene: Scene,
): Client {
  const {
    name,
    phone,
    birthday,
    preferences,
    favouriteMemberId,
    favouriteServiceIds,
  } = patch;
  return patched(current, {
    name,
    phone,
    birthday,
    preferences,
    favouriteMemberId,
    favouriteServiceIds,
    updatedAt: touched(current, scene),
  });
}

export const createClient = (
  input: NewClient & { id: string },
  scene: Scene,
): Client =>
  changeClient(
    {
      id: input.id,
      shopId: scene.shop.id,
      name: input.name,
      ...NO_DETAILS,
      deletedAt: null,
      createdAt: iso(scene.at),
      updatedAt: iso(scene.at),
      figures: noFigures(scene.shop.currency),
    },
    input,
    scene,
  );
