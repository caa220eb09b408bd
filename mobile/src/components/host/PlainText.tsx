import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { PlainTextProps } from './props';

export const PlainText: ComponentType<PlainTextProps> = Text;
