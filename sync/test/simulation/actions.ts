/** What barbers do, crowded into a few hours so that they get in each other's way. */
import { MINUTE, iso } from '@barbershop/rules/time';

export async function act(phone, { dice, opening }) {
  const { book } = phone;
  if (!book) return;
  const rows = (table) =>
    [...book[table].values()].sort((a, b) =>
      (a.displayName ?? a.id).localeCompare(b.displayName ?? b.id),
    );
  const owner = book.me.role === 'owner';
  const memberId = owner ? dice.pick(rows('members')).id : book.me.id;
  const start = iso(opening + dice.int(-1, 11) * 15 * MINUTE);
  const service = dice.pick(rows('services'));
  const client = dice.pick(rows('clients'));
  const booking = dice.pick(rows('appointments'));
  const payment = dice.pick(rows('payments'));
  const id = dice.id();

  const newBooking = (clientId) => ({
    table: 'appointments',
    id,
    create: { clientId, memberId, serviceIds: [service.id], start },
  });
  const edit = (patch, awaitVerdict = false) =>
    booking &&
    phone.save(
      [{ table: 'appointments', id: booking.id, patch }],
      awaitVerdict,
    );
  const charge = (appointment) =>
    phone.save([
      {
        table: 'payments',
        id,
        create: {
          appointmentId: appointment?.id,
          clientId: appointment?.clientId,
          memberId: appointment?.memberId ?? memberId,
          items: [
            { serviceId: service.id, name: service.name, price: service.price },
          ],
          tip: `${dice.int(0, 9)}.${dice.int(10, 99)}`,
          method: 'cash',
          paidAt: iso(phone.device.now()),
          rating: appointment && { stars: dice.int(1, 5) },
        },
      },
    ]);

  await dice.weighted([
    [8, () => phone.save([newBooking(client.id)], true)],
    [
      3,
      () => {
        const clientId = dice.id();
        return phone.save(
          [
            { table: 'clients', id: clientId, create: { name: clientId } },
            newBooking(clientId),
          ],
          true,
        );
      },
    ],
    [6, () => edit({ start, memberId }, true)],
    [4, () => edit({ notes: id })],
    [2, () => edit({ status: 'cancelled' })],
    [
      2,
      () => edit({ status: dice.pick(['confirmed', 'checked_in', 'no_show']) }),
    ],
    [
      1,
      () =>
        edit({
          confirmationSentAt: start,
          sharedFor: booking && {
            start: booking.start,
            memberId: booking.memberId,
          },
        }),
    ],
    [
      1,
      () =>
        booking &&
        phone.save([
          { table: 'appointments', id: booking.id, undo: booking.status },
        ]),
    ],
    [
      3,
      () =>
        phone.save([
          {
            table: 'clients',
            id: client.id,
            patch: { [dice.pick(['name', 'preferences'])]: id },
          },
        ]),
    ],
    [3, () => charge(booking)],
    [1, () => charge(undefined)],
    [
      1,
      () =>
        payment &&
        phone.save([
          { table: 'payments', id: payment.id, patch: { voided: true } },
        ]),
    ],
    [
      1,
      () =>
        phone.save([
          {
            table: 'absences',
            id,
            create: {
              memberId,
              start,
              end: iso(Date.parse(start) + 20 * MINUTE),
            },
          },
        ]),
    ],
  ])();
}
