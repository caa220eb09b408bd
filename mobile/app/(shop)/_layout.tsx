import { Stack } from 'expo-router';
import { STACK } from '@/src/components/shell/stack';
import { TextHost } from '@/src/components/texts/TextHost';

// A screen opened from a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ShopLayout() {
  return (
    <>
      <Stack {...STACK} />
      <TextHost />
    </>
  );
}
