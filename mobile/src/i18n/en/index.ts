import { absences } from './absences';
import { agenda } from './agenda';
import { appointment } from './appointment';
import { auth } from './auth';
import { booking } from './booking';
import { clients } from './clients';
import { common } from './common';
import { finance } from './finance';
import { offline } from './offline';
import { reminders } from './reminders';
import { reports } from './reports';
import { services } from './services';
import { settings } from './settings';
import { shop } from './shop';
import { team } from './team';
import { texts } from './texts';

export const en = {
  absences,
  agenda,
  appointment,
  auth,
  booking,
  clients,
  common,
  finance,
  offline,
  reminders,
  reports,
  services,
  settings,
  shop,
  team,
  texts,
};
