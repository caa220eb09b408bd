import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

interface Props {
  state: Pick<NavigationState, 'routes' | 'index'>;
  render: (key: string) => ReactNode;
  onPick: (name: string) => void;
}

/** The tabs in a browser. Each is built on its first visit, and then kept. */
export function TabScenes({ state, render, onPick }: Props): ReactElement {
  const current = state.routes[state.index];
  const [visited, setVisited] = useState(current ? [current.key] : []);
  if (current && !visited.includes(current.key))
    setVisited([...visited, current.key]);
  return (
    <>
      <View style={styles.scenes}>
        <BottomTabBarHeightContext value={0}>
          {visited.map((key) => (
            <Scene key={key} covered={key !== current?.key}>
              {render(key)}
            </Scene>
          ))}
        </BottomTabBarHeightContext>
      </View>
      <TabBar current={current} onPick={onPick} />
    </>
  );
}

const styles = StyleSheet.create({ scenes: { flex: 1 } });
