/** The small shop that tests start from, made through the API. */
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import type {
  Appointment,
  Client,
  Day,
  Invite,
  Member,
  Service,
  Shop,
} from '@barbershop/rules/records';
import type { NewShop } from '@barbershop/rules/schemas/shops';
import { instantFrom, iso } from '@barbershop/rules/time';
import type { Host, User } from './host';

export interface Person extends User {
  member: Member;
}

export interface Booking {
  barber: Person;
  client: Client;
  /** The shop's wall time: `2027-02-09 10:00`. */
  at: string;
  /** Fade unless given. */
  services?: Service[];
}

export interface TestCuts {
  shop: Shop;
  olga: Person;
  marco: Person;
  dee: Person;
  fade: Service;
  beard: Service;
  full: Service;
  clients: Record<keyof typeof CLIENTS, Client>;
  /** The instant of a wall time such as `2027-02-09 10:00`. */
  instant(at: string): string;
  /** Books as the owner. */
  book(booking: Booking, extra?: object): Promise<Appointment>;
}

const CLIENTS = {
  alvaro: { name: 'Álvaro Núñez', phone: '+12125550142' },
  ben: { name: 'Ben Carter', phone: '+12125550143' },
  chris: { name: 'Chris Okafor', phone: '+12125550144' },
  dan: { name: 'Dan Reyes', phone: null },
};

export const TEST_ZONE = 'America/New_York';

export function wallTime(at: string, zone = TEST_ZONE): number {
  const [day, clock = '00:00'] = at.split(' ') as [Day, string?];
  return instantFrom(day, clock, zone);
}

/** `domain` keeps the e-mails of two shops on one server apart. */
export async function createTestCuts(
  host: Host,
  changes: Partial<NewShop> = {},
  domain = 'example.com',
): Promise<TestCuts> {
  const owner = await host.signUp(`olga@${domain}`);
  const shop = await owner.post<Shop>('/shops', {
    name: 'Test Cuts',
    timeZone: TEST_ZONE,
    currency: 'USD',
    country: 'US',
    hourCycle: 'h23',
    openingHours: DEFAULT_HOURS,
    displayName: 'Olga',
    ...changes,
  });
  const [member] = (await owner.list<Member>('/members')) as [Member];
  const olga = Object.assign(owner, { member });

  async function hire(displayName: string): Promise<Person> {
    const user = await host.signUp(`${displayName.toLowerCase()}@${domain}`);
    const { code } = await olga.post<Invite>('/invites');
    const body = { code, displayName };
    return Object.assign(user, {
      member: await user.post<Member>('/invites/redeem', body),
    });
  }
  const offer = (name: string, price: string, durationMin: number) =>
    olga.post<Service>('/services', { name, price, durationMin });
  const add = (client: object) => olga.post<Client>('/clients', client);
  const instant = (at: string) => iso(wallTime(at, shop.timeZone));

  const fade = await offer('Fade', '15', 30);
  return {
    shop,
    olga,
    marco: await hire('Marco'),
    dee: await hire('Dee'),
    fade,
    beard: await offer('Beard', '10', 15),
    full: await offer('Full', '40', 60),
    clients: {
      alvaro: await add(CLIENTS.alvaro),
      ben: await add(CLIENTS.ben),
      chris: await add(CLIENTS.chris),
      dan: await add(CLIENTS.dan),
    },
    instant,
    book: ({ barber, client, at, services = [fade] }, extra) =>
      olga.post('/appointments', {
        memberId: barber.member.id,
        clientId: client.id,
        serviceIds: services.map((service) => service.id),
        start: instant(at),
        ...extra,
      }),
  };
}
