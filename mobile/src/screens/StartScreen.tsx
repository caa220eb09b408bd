import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useDevice } from '@/src/store/useDevice';

export function StartScreen(): ReactElement {
  const phase = useDevice((state) => state.phase);
  if (phase === 'open') return <Redirect href="/agenda" />;
  if (phase === 'noShop') return <Redirect href="/create-shop" />;
  return (
    <Redirect href={phase === 'signedOut' ? '/sign-in' : '/finding-shop'} />
  );
}
