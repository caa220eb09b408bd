import { Stack } from 'expo-router';
import { Providers } from '@/src/components/shell/Providers';
import { STACK } from '@/src/components/shell/stack';
import { useInter } from '@/src/hooks/useInter';

export default function RootLayout() {
  if (!useInter()) return null;
  return (
    <Providers>
      <Stack {...STACK} />
    </Providers>
  );
}
