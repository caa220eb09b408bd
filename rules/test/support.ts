import fc from 'fast-check';
import { DEFAULT_HOURS } from '../src/hours';
import { DEFAULT_TEMPLATES } from '../src/messages';
import { instantOf, iso } from '../src/time';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

export const ZONES = [
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'America/Santiago',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'UTC',
];

export const shop = {
  id: 'shop',
  name: 'Test Cuts',
  timeZone: 'America/New_York',
  currency: 'USD',
  country: 'US',
  hourCycle: 'h23',
  openingHours: DEFAULT_HOURS,
  reminderLeadHours: 24,
  ...DEFAULT_TEMPLATES,
};

export const ms = (wall, zone = shop.timeZone) =>
  instantOf(wall.slice(0, 10), wall.slice(11), zone);
export const at = (wall) => iso(ms(wall));

export const olga = { id: 'olga', role: 'owner' };
export const marco = { id: 'marco', role: 'barber' };

const services = {
  fade: { durationMin: 30, archived: false },
  beard: { durationMin: 15, archived: false },
  full: { durationMin: 60, archived: false },
  perm: { durationMin: 90, archived: true },
};

export const scene = (changes = {}) => {
  const now = changes.now ?? ms('2027-02-01 12:00');
  return {
    shop,
    actor: olga,
    now,
    at: now,
    late: false,
    service: (id) => services[id],
    member: (id) =>
      ['olga', 'marco', 'dee'].includes(id) ? { active: true } : undefined,
    client: (id) => (id === 'ana' ? { deletedAt: null } : undefined),
    ...changes,
  };
};
