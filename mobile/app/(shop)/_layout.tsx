import { Stack, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { ResumeBooking } from '@/src/components/booking/ResumeBooking';
import { SecondTapShield } from '@/src/components/booking/SecondTapShield';
import { ShopAlerts } from '@/src/components/offline/ShopAlerts';
import { STACK } from '@/src/components/shell/navigators';
import { TextHost } from '@/src/components/texts/TextHost';
import { useServicesAfterCreate } from '@/src/hooks/shop/useServicesAfterCreate';
import { attachNavigator } from '@/src/lib/navigation';
import { preloadScreens } from '@/src/screens/deferred';

// A screen opened from a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ShopLayout() {
  const container = useNavigationContainerRef();
  useEffect(() => attachNavigator(container), [container]);
  useServicesAfterCreate();
  useEffect(preloadScreens, []);
  return (
    <>
      <Stack {...STACK} />
      <TextHost />
      <ResumeBooking />
      <SecondTapShield />
      <ShopAlerts />
    </>
  );
}
