import { router } from 'expo-router';
import { useEffect } from 'react';
import { claimNewShop } from '@/src/services/account';

/** A new shop can book nothing until it has a service, so it opens there. */
export function useServicesAfterCreate(): void {
  useEffect(() => {
    if (claimNewShop()) router.push('/services?first=1');
  }, []);
}
