/**
 * The part of React Native's props that the app's plain elements take. A view
 * that needs a ref, its layout or a gesture comes from `react-native` itself.
 */
import type { ReactNode } from 'react';
import type {
  StyleProp,
  TextProps,
  ViewProps as NativeViewProps,
  ViewStyle,
} from 'react-native';

export interface HostProps extends Pick<
  NativeViewProps,
  | 'role'
  | 'accessible'
  | 'accessibilityHint'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-live'
  | 'aria-selected'
  | 'testID'
> {
  children?: ReactNode;
}

export interface ViewProps extends HostProps {
  style?: StyleProp<ViewStyle>;
}

export interface PlainTextProps
  extends
    HostProps,
    Pick<
      TextProps,
      | 'allowFontScaling'
      | 'maxFontSizeMultiplier'
      | 'numberOfLines'
      | 'selectable'
      | 'style'
    > {
  'aria-level'?: number;
}

export interface PressProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

export const PRESSED_OPACITY = 0.65;
