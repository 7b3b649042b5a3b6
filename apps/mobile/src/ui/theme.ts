import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  text: '#0F1B2A',
  textSecondary: '#425266',
  divider: '#D5DCE5',
  inputBorder: '#6B7A8D',
  primary: '#0B4F9E',
  onPrimary: '#FFFFFF',
  danger: '#A5211A',
  warning: '#7F4500',
  success: '#116034',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0B121B',
  surface: '#16212E',
  text: '#F1F5F9',
  textSecondary: '#A9B7C7',
  divider: '#2C3B4D',
  inputBorder: '#7C8CA0',
  primary: '#7DB8FF',
  onPrimary: '#06203F',
  danger: '#FF9A90',
  warning: '#FFC266',
  success: '#6FD69A',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** The colours that can express a state. */
export type Tone = 'textSecondary' | 'primary' | 'danger' | 'warning' | 'success';

interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The background for text in each tone. */
  tints: Record<Tone, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tints: { textSecondary: '#E6EAF0', primary: '#E2ECF9', danger: '#FBE7E5', warning: '#FCEFD9', success: '#DFF2E6' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tints: { textSecondary: '#243142', primary: '#17304F', danger: '#40201F', warning: '#3B2D14', success: '#153626' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const CORNER_RADIUS = 12;
export const TOUCH_SIZE = 48;
export const PRIMARY_TOUCH_SIZE = 56;

export const TEXT_STYLES = {
  screen: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
