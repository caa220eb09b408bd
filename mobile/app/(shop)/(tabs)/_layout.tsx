import { Tabs } from 'expo-router';
import { sceneLayout } from '@/src/components/shell/Scene';
import { TabBar } from '@/src/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="agenda" />
    </Tabs>
  );
}
