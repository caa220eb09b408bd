import { FORMER_BARBER } from '@barbershop/rules/clients';
import {
  finishReport,
  PERIODS,
  type Report,
  reportPeriod,
} from '@barbershop/rules/reports';
import { day } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';
import type { Routes } from '../context';
import { amount, instant } from '../records/schemas';
import { type Reader, readerFor } from '../shops/session';
import { tallyPeriod } from './tally';

const query = z.object({ period: z.enum(PERIODS), date: day });
const share = z.object({ count: z.int(), earnings: amount });

const report = z.object({
  earnings: amount,
  bars: z.array(z.object({ start: instant, earnings: amount })),
  appointmentCount: z.int(),
  noShowRate: z.number().nullable(),
  topServices: z.array(
    share.extend({ serviceId: z.guid().nullable(), name: z.string() }),
  ),
  byBarber: z
    .array(share.extend({ memberId: z.guid(), displayName: z.string() }))
    .optional(),
}) satisfies z.ZodType<Report>;

const schema = {
  tags: ['reports'],
  summary: 'Earnings of the day, week, month or year that holds a date',
  querystring: query,
  response: { 200: report },
};

async function readReport(
  reader: Reader,
  wanted: z.output<typeof query>,
): Promise<Report> {
  const { db, shopId, shop, actor } = reader;
  const period = reportPeriod(wanted.period, wanted.date, shop.timeZone);
  const members = await db
    .selectFrom('members')
    .select(['id', 'display_name'])
    .where('shop_id', '=', shopId)
    .execute();
  return finishReport(period, await tallyPeriod(reader, period), {
    currency: shop.currency,
    forOwner: actor.role === 'owner',
    // The tally already carries each service's present name.
    serviceName: () => undefined,
    barberName: (id) =>
      members.find((member) => member.id === id)?.display_name ?? FORMER_BARBER,
  });
}

export const reportRoutes: Routes = async (app, { context }) => {
  app.get('/reports', { schema }, (request) =>
    context.store.read(async (db) =>
      readReport(await readerFor(db, request), request.query),
    ),
  );
};
