import { maskDeleted } from '@barbershop/rules/clients';
import { toAmount } from '@barbershop/rules/money';
import type { Amount, Client, ClientFigures } from '@barbershop/rules/records';
import { searchText } from '@barbershop/rules/search';
import { iso } from '@barbershop/rules/time';
import type { ClientRow } from '../db/tables';
import {
  editColumns,
  isoOrNull,
  msOrNull,
  rowsOf,
  type Stamp,
} from '../records/rows';
import type { Reader } from '../shops/session';

export const clientRows = rowsOf('clients');

function figuresFor(row: ClientRow, { actor, shop }: Reader): ClientFigures {
  const figures = JSON.parse(row.figures) as ClientFigures;
  if (actor.role !== 'owner') {
    const spentBy = JSON.parse(row.spent_by) as Record<string, Amount>;
    figures.totalSpent = spentBy[actor.id] ?? toAmount(0, shop.currency);
  }
  return figures;
}

/** The client as this reader may see them. */
export const toClient = (row: ClientRow, reader: Reader): Client =>
  maskDeleted({
    id: row.id,
    shopId: row.shop_id,
    name: row.name,
    phone: row.phone,
    birthday: row.birthday,
    preferences: row.preferences,
    favouriteMemberId: row.favourite_member_id,
    favouriteServiceIds: JSON.parse(row.favourite_service_ids) as string[],
    deletedAt: isoOrNull(row.deleted_at),
    createdAt: iso(row.created_at),
    updatedAt: iso(row.updated_at),
    figures: figuresFor(row, reader),
  });

/** What people write, as opposed to what is derived from the history. */
export const clientColumns = (
  client: Client,
  stamp: Stamp,
): Omit<ClientRow, 'shop_id' | 'id' | 'figures' | 'spent_by' | 'purged'> => ({
  name: client.name,
  phone: client.phone,
  birthday: client.birthday,
  preferences: client.preferences,
  favourite_member_id: client.favouriteMemberId,
  favourite_service_ids: JSON.stringify(client.favouriteServiceIds),
  deleted_at: msOrNull(client.deletedAt),
  created_at: Date.parse(client.createdAt),
  search: searchText(client),
  ...editColumns(client, stamp),
});

/** The row of a client without a history. */
export const toClientRow = (client: Client, stamp: Stamp): ClientRow => ({
  shop_id: client.shopId,
  id: client.id,
  ...clientColumns(client, stamp),
  purged: 0,
  figures: JSON.stringify(client.figures),
  spent_by: '{}',
});
