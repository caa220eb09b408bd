import type { Status } from '@barbershop/rules/records';
import { Platform, type TextStyle } from 'react-native';

export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'bad' | 'done';

/** `text` reads at 4.5:1 on `fill`, page and card; `edge` is for marks only. */
export interface Tint {
  fill: string;
  text: string;
  edge: string;
}

const lightColors = {
  page: '#f7f9fb',
  card: '#ffffff',
  fill: '#f2f4f6',
  fillStrong: '#e6e8ea',
  line: '#e3e7ec',
  outline: '#7d8798',
  ink: '#051125',
  soft: '#515f74',
  primary: '#051125',
  onPrimary: '#ffffff',
  hero: '#051125',
  onHero: '#ffffff',
  onHeroSoft: '#b9c7df',
  danger: '#b3191f',
  onDanger: '#ffffff',
  scrim: 'rgba(5, 17, 37, 0.55)',
  clear: 'transparent',
};

export type Colors = typeof lightColors;

export interface Theme {
  dark: boolean;
  colors: Colors;
  tints: Record<Tone, Tint>;
}

export const LIGHT: Theme = {
  dark: false,
  colors: lightColors,
  tints: {
    neutral: { fill: '#e6e8ea', text: '#434f62', edge: '#7d8798' },
    info: { fill: '#dfeaff', text: '#17458f', edge: '#2f6fdb' },
    good: { fill: '#d8f5e7', text: '#05603f', edge: '#0b9464' },
    warn: { fill: '#fdefcf', text: '#784400', edge: '#c27a00' },
    bad: { fill: '#fde3e1', text: '#a1161b', edge: '#dc3b3b' },
    done: { fill: '#e6e5fd', text: '#3d35b0', edge: '#6366f1' },
  },
};

export const DARK: Theme = {
  dark: true,
  colors: {
    page: '#051125',
    card: '#1b263b',
    fill: '#111d33',
    fillStrong: '#2a364e',
    line: '#2a364e',
    outline: '#7c89a3',
    ink: '#eef2fa',
    soft: '#aeb9ce',
    primary: '#d7e2ff',
    onPrimary: '#051125',
    hero: '#26365a',
    onHero: '#ffffff',
    onHeroSoft: '#c3cfe6',
    danger: '#ffb4ab',
    onDanger: '#4a0508',
    scrim: 'rgba(0, 4, 12, 0.7)',
    clear: 'transparent',
  },
  tints: {
    neutral: { fill: '#2a364e', text: '#ccd4e3', edge: '#8793aa' },
    info: { fill: '#16335f', text: '#bcd5ff', edge: '#6ba1ff' },
    good: { fill: '#0d3b31', text: '#93e9c4', edge: '#2fc690' },
    warn: { fill: '#40300f', text: '#fcd98a', edge: '#f5a623' },
    bad: { fill: '#4a1d25', text: '#ffc2bb', edge: '#ff7a70' },
    done: { fill: '#2b2c66', text: '#cfd0ff', edge: '#9496ff' },
  },
};

/** A six-digit colour made see-through, which costs less to draw than a view's opacity. */
export const faded = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const STATUS_TONES: Record<Status, Tone> = {
  booked: 'info',
  confirmed: 'good',
  checked_in: 'warn',
  completed: 'done',
  no_show: 'neutral',
  cancelled: 'bad',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  block: 8,
  tile: 12,
  field: 14,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

/** The least size of anything that a thumb must hit. */
export const TARGET = 44;

/** Forms and lists stop widening here on a tablet. */
export const COLUMN_WIDTH = 680;

export const SHADOW = {
  card: '0 1px 3px rgba(5, 17, 37, 0.05)',
  raised: '0 6px 20px rgba(5, 17, 37, 0.22)',
} as const;

// A browser draws in its own face until Inter arrives.
const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONT = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  heavy: family('Inter_800ExtraBold'),
};

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const TYPE = {
  display: face(FONT.heavy, 36, 42, -1),
  title: face(FONT.heavy, 28, 34, -0.7),
  heading: face(FONT.heavy, 22, 28, -0.4),
  subheading: face(FONT.heavy, 18, 24, -0.3),
  item: face(FONT.semibold, 16, 22, -0.2),
  body: face(FONT.regular, 14, 20),
  strong: face(FONT.semibold, 14, 20),
  small: face(FONT.regular, 12, 16),
  smallStrong: face(FONT.semibold, 12, 16),
  label: { ...face(FONT.semibold, 11, 14, 0.9), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
