import { Tabs } from 'expo-router';
import { TABS } from '@/src/components/shell/navigators';

export default function TabsLayout() {
  return (
    <Tabs {...TABS}>
      <Tabs.Screen name="agenda" />
    </Tabs>
  );
}
