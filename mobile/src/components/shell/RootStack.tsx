import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FindingShopScreen } from '@/src/screens/FindingShopScreen';
import { useDevice } from '@/src/store/useDevice';
import { STACK } from './navigators';

/** Each phase has its own screens, and opens on the first of them. */
export function RootStack(): ReactElement | null {
  const phase = useDevice((state) => state.phase);
  const placed =
    phase === 'open' || phase === 'noShop' || phase === 'signedOut';

  // The address that the app was opened with holds until the stack first mounts.
  const [mounted, setMounted] = useState(placed);
  if (placed && !mounted) setMounted(true);
  if (!mounted) return phase === 'starting' ? null : <FindingShopScreen />;

  return (
    <Stack {...STACK}>
      <Stack.Protected guard={phase === 'open'}>
        <Stack.Screen name="(shop)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'noShop'}>
        <Stack.Screen name="(setup)/create-shop" />
        <Stack.Screen name="(setup)/join-shop" />
      </Stack.Protected>
      <Stack.Protected guard={!placed}>
        <Stack.Screen name="(setup)/finding-shop" />
      </Stack.Protected>
    </Stack>
  );
}
