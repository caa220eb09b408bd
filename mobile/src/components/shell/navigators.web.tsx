/** In a browser the navigators keep the routes, and `Scene` draws them. */
import type { Stack, Tabs } from 'expo-router';
import type { ComponentProps } from 'react';
import { Scene } from './Scene';
import { TabScenes } from './TabScenes';

export const STACK: ComponentProps<typeof Stack> = {
  layout: ({ state, descriptors }) => (
    <>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} covered={index !== state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </>
  ),
};

export const TABS: ComponentProps<typeof Tabs> = {
  layout: ({ state, descriptors, navigation }) => (
    <TabScenes
      state={state}
      render={(key) => descriptors[key]?.render()}
      onPick={navigation.navigate}
    />
  ),
};
