import type { ReactNode } from 'react';
import { useBrowser } from '@/src/store/useBrowser';
import { useDevice } from '@/src/store/useDevice';
import { MembershipEnded } from './MembershipEnded';
import { OtherTab } from './OtherTab';
import { Unreadable } from './Unreadable';

/** Stands in for the app while this device cannot run it. */
export function DeviceGate({ children }: { children: ReactNode }): ReactNode {
  const takeOver = useBrowser((state) => state.takeOver);
  const phase = useDevice((state) => state.phase);
  if (takeOver) return <OtherTab onTakeOver={takeOver} />;
  if (phase === 'unreadable') return <Unreadable />;
  if (phase === 'ended') return <MembershipEnded />;
  return children;
}
