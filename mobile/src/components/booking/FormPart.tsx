import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/theme';
import type { Fault, Part } from '@/src/hooks/booking/useBookingForm';

export const ScrollToPart = createContext<((part: View) => void) | null>(null);

interface Props {
  name: Part;
  fault: Fault;
  children: ReactNode;
}

/** Comes into view when it is the reason that Save did not go through. */
export function FormPart({ name, fault, children }: Props): ReactElement {
  const view = useRef<View>(null);
  const scrollTo = useContext(ScrollToPart);
  const shown = useRef<Fault>(null);
  useEffect(() => {
    if (fault?.part !== name || fault === shown.current) return;
    shown.current = fault;
    if (view.current) scrollTo?.(view.current);
  }, [fault, name, scrollTo]);
  return (
    <View ref={view} collapsable={false} style={styles.part}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.sm } });
