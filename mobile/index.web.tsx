/**
 * Expo Router's own entry renders in a transition, which gives way to frames
 * that have nothing to show yet. This one draws the first screen in one go.
 */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

const routes = require.context('./app', true, /\.tsx$/);

registerRootComponent(() => <ExpoRoot context={routes} />);
