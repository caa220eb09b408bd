import { Tabs } from 'expo-router';
import { OfflineBanner } from '@/src/components/banners/OfflineBanner';
import { sceneLayout } from '@/src/components/shell/Scene';
import { TabBar } from '@/src/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={(props) => (
        <OfflineBanner>
          <TabBar {...props} />
        </OfflineBanner>
      )}
    >
      <Tabs.Screen name="agenda" />
    </Tabs>
  );
}
