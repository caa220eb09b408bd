import '@/src/i18n';
import '@/src/lib/zod-config';
import { DeviceGate } from '@/src/components/offline/DeviceGate';
import { Providers } from '@/src/components/shell/Providers';
import { RootStack } from '@/src/components/shell/RootStack';
import { useInter } from '@/src/hooks/useInter';
import { startApp } from '@/src/services/start';

export { CrashScreen as ErrorBoundary } from '@/src/screens/CrashScreen';

void startApp();

export default function RootLayout() {
  if (!useInter()) return null;
  return (
    <Providers>
      <DeviceGate>
        <RootStack />
      </DeviceGate>
    </Providers>
  );
}
