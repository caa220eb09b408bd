import { createContext, useContext } from 'react';
import { LIGHT, type Theme } from '@/src/constants/theme';

export const ThemeContext = createContext(LIGHT);

export const useTheme = (): Theme => useContext(ThemeContext);
