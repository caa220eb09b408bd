import { HOUR } from '@barbershop/rules/time';
import { forgetExpiredSecrets } from '../auth/sign-ins';
import { keepDailyBackup } from '../backup/sqlite';
import type { Context } from '../context';
import type { StoreLocation } from '../db/store';
import { purge } from '../purge/purge';
import { scanReminders } from '../reminders/scan';
import type { Job } from './repeat';

/** Each is safe to run on several servers at once. */
export function jobsOf(context: Context, location: StoreLocation): Job[] {
  const jobs: Job[] = [
    {
      name: 'The reminder scan',
      everyMs: context.config.reminderScanSeconds * 1000,
      run: () => scanReminders(context),
    },
    { name: 'The purge', everyMs: HOUR, run: () => purge(context) },
    {
      name: 'Forgetting expired tokens',
      everyMs: HOUR,
      run: () => forgetExpiredSecrets(context),
    },
  ];
  if ('file' in location) {
    jobs.push({
      name: 'The daily backup',
      everyMs: HOUR,
      run: () => keepDailyBackup(location.file, context.now()),
    });
  }
  return jobs;
}
