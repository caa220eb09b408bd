import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { router } from 'expo-router';

/** A screen opened from a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Navigator {
  dispatch(action: NavigationAction): void;
  getRootState(): NavigationState | undefined;
}

let navigator: Navigator | undefined;

/**
 * The router reads a path against every route, and a render after it is asked.
 * The two moves that a barber makes all day go straight to the navigator.
 */
export function attachNavigator(container: Navigator): void {
  navigator = container;
}

export const openAppointment = (id: string): void =>
  navigator?.dispatch(CommonActions.navigate('appointment/[id]', { id }));

/** The tab that is showing, or that lies beneath the screens above it. */
function chosenTab(
  state: NavigationState['routes'][number]['state'],
): string | undefined {
  if (!state) return undefined;
  const top = state.routes[state.index ?? 0];
  if (state.type === 'tab') return top?.name;
  const tabs = state.routes.find(({ name }) => name === '(tabs)');
  return chosenTab((tabs ?? top)?.state);
}

/** Naming the tab renders every navigator twice, so it is named only if it changes. */
export const returnToAgenda = (): void =>
  navigator?.dispatch(
    chosenTab(navigator.getRootState()) === 'agenda'
      ? StackActions.popTo('(tabs)', undefined, { merge: true })
      : StackActions.popTo('(tabs)', { screen: 'agenda' }),
  );
