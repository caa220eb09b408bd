import '@/src/i18n';
import '@/src/lib/zod-config';
import { Providers } from '@/src/components/shell/Providers';
import { RootStack } from '@/src/components/shell/RootStack';
import { useInter } from '@/src/hooks/useInter';
import { startDevice } from '@/src/services/device';

export { CrashScreen as ErrorBoundary } from '@/src/screens/CrashScreen';

void startDevice();

export default function RootLayout() {
  if (!useInter()) return null;
  return (
    <Providers>
      <RootStack />
    </Providers>
  );
}
