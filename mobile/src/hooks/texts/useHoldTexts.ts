import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTexts } from '@/src/store/useTexts';

const addHolds = (count: number): void =>
  useTexts.setState(({ holds }) => ({ holds: holds + count }));

/** While this screen is in front, a text joins "Texts to send" instead of opening. */
export function useHoldTexts(): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    addHolds(1);
    return () => addHolds(-1);
  }, [focused]);
}
