import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { router } from 'expo-router';

/** A screen opened from a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Navigator {
  dispatch(action: NavigationAction): void;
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

export const returnToAgenda = (): void =>
  navigator?.dispatch(StackActions.popTo('(tabs)', { screen: 'agenda' }));
