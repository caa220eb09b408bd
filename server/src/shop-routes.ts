import { absenceRoutes } from './absences/routes';
import { accountRoutes } from './account/routes';
import { appointmentRoutes } from './appointments/routes';
import { clientRoutes } from './clients/routes';
import type { Routes } from './context';
import { deviceRoutes } from './devices/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { paymentRoutes } from './payments/routes';
import { ratingRoutes } from './ratings/routes';
import { reportRoutes } from './reports/routes';
import { serviceRoutes } from './services/routes';
import { shopRecordRoutes } from './shops/routes';
import { syncRoutes } from './sync/routes';

const DOMAINS = [
  shopRecordRoutes,
  memberRoutes,
  inviteRoutes,
  serviceRoutes,
  clientRoutes,
  appointmentRoutes,
  absenceRoutes,
  paymentRoutes,
  ratingRoutes,
  reportRoutes,
  deviceRoutes,
  accountRoutes,
  syncRoutes,
];

/** Every route that needs a signed-in user. */
export const shopRoutes: Routes = async (app, { context }) => {
  for (const routes of DOMAINS) await app.register(routes, { context });
};
