import type { Stack, Tabs } from 'expo-router';
import type { ComponentProps } from 'react';
import { TabBar } from './TabBar';

const screenOptions = { headerShown: false };

export const STACK: ComponentProps<typeof Stack> = { screenOptions };

export const TABS: ComponentProps<typeof Tabs> = {
  screenOptions,
  tabBar: ({ state, navigation }) => (
    <TabBar current={state.routes[state.index]} onPick={navigation.navigate} />
  ),
};
