import { type ReactElement, useEffect } from 'react';
import { loadAlwaysSms, useTexts } from '@/src/store/useTexts';
import { TextSheet } from './TextSheet';

const close = (): void => useTexts.setState({ shown: null });

export function TextHost(): ReactElement | null {
  const shown = useTexts((state) => state.shown);
  useEffect(() => {
    void loadAlwaysSms();
    return close;
  }, []);
  return shown && <TextSheet request={shown} onClose={close} />;
}
