import type { Href } from 'expo-router';

/**
 * The router cuts its base URL, `/app`, off the front of any path, which would
 * leave `ointment/…`. The group's name keeps it away, and never shows.
 */
export const appointmentHref = (
  id: string,
  params: { text?: 'reminder' } = {},
): Href => ({
  pathname: '/(shop)/appointment/[id]',
  params: { ...params, id },
});
