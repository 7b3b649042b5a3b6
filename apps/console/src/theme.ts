import {
  Badge,
  Checkbox,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  Input,
  Paper,
  Radio,
  Select,
  type VariantColorsResolver,
} from '@mantine/core';

const ON_PRIMARY = 'var(--mantine-primary-color-contrast)';

// Filled colours are dark in the light scheme and pale in the dark one, so their text follows the scheme.
const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: ON_PRIMARY } : colors;
};

/** The colours of LOOK.md. In each accent palette, shade 7 is the light scheme's value and shade 3 the dark one's. */
export const theme = createTheme({
  colors: {
    blue: [
      '#EEF5FE',
      '#DDEBFC',
      '#B0D3FF',
      '#7DB8FF',
      '#66A9F7',
      '#3B85DC',
      '#1D66BC',
      '#0B4F9E',
      '#094285',
      '#0A3468',
    ],
    red: ['#FEF1F0', '#FCE1DF', '#FFC0B9', '#FF9A90', '#F78479', '#DD5448', '#C2362C', '#A5211A', '#8C1B15', '#711611'],
    yellow: [
      '#FFF7EA',
      '#FFEDCF',
      '#FFD99E',
      '#FFC266',
      '#F2AC3E',
      '#CC8419',
      '#A36209',
      '#7F4500',
      '#6E3C00',
      '#5C3200',
    ],
    green: [
      '#EDF9F2',
      '#D8F2E3',
      '#A5E6C0',
      '#6FD69A',
      '#50C282',
      '#2E9E60',
      '#1C7E48',
      '#116034',
      '#0E522C',
      '#0B4424',
    ],
    gray: [
      '#F3F5F8',
      '#EAEEF3',
      '#E0E6ED',
      '#D5DCE5',
      '#B4BFCC',
      '#8D9BAC',
      '#6B7A8D',
      '#425266',
      '#2C3B4D',
      '#0F1B2A',
    ],
    dark: [
      '#F1F5F9',
      '#CBD5E1',
      '#A9B7C7',
      '#7C8CA0',
      '#2C3B4D',
      '#233142',
      '#1C2939',
      '#16212E',
      '#101924',
      '#0B121B',
    ],
  },
  black: '#0F1B2A',
  primaryColor: 'blue',
  primaryShade: { light: 7, dark: 3 },
  variantColorResolver: resolveVariantColors,
  defaultRadius: 8,
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: { sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem', fontWeight: '600' } } },
  components: {
    Badge: Badge.extend({
      defaultProps: { variant: 'light', tt: 'none', fw: 600, fz: 'xs', h: 24, lts: 0, miw: 'max-content' },
    }),
    Checkbox: Checkbox.extend({ defaultProps: { iconColor: ON_PRIMARY }, classNames: { input: 'input-border' } }),
    Input: Input.extend({ classNames: { input: 'input-border' } }),
    InputWrapper: Input.Wrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    }),
    Paper: Paper.extend({ defaultProps: { radius: 12, withBorder: true } }),
    Radio: Radio.extend({ defaultProps: { iconColor: ON_PRIMARY }, classNames: { radio: 'input-border' } }),
    Select: Select.extend({
      defaultProps: {
        searchable: true,
        allowDeselect: false,
        selectFirstOptionOnChange: true,
        // Typing then replaces the current choice instead of adding to its text.
        onClick: (event) => event.currentTarget.select(),
      },
    }),
  },
});

export const resolveCssVariables: CSSVariablesResolver = ({ colors, white }) => ({
  variables: { '--app-navy': '#06203F' },
  light: {
    '--app-background': colors.gray[0],
    '--app-divider': colors.gray[3],
    '--app-input-border': colors.gray[6],
    '--mantine-color-dimmed': colors.gray[7],
    '--mantine-color-placeholder': '#5F6E81',
    '--mantine-color-error': colors.red[7],
    '--mantine-primary-color-contrast': white,
  },
  dark: {
    '--app-background': colors.dark[9],
    '--app-divider': colors.dark[4],
    '--app-input-border': colors.dark[3],
    '--mantine-color-placeholder': '#8D9BAC',
    '--mantine-color-error': colors.red[3],
    '--mantine-color-gray-light': colors.dark[4],
    '--mantine-color-blue-light': colors.blue[9],
    '--mantine-color-blue-light-color': colors.blue[2],
    '--mantine-color-green-light': colors.green[9],
    '--mantine-color-green-light-color': colors.green[2],
    '--mantine-color-yellow-light': colors.yellow[9],
    '--mantine-color-yellow-light-color': colors.yellow[2],
    '--mantine-color-red-light': colors.red[9],
    '--mantine-color-red-light-color': colors.red[2],
    '--mantine-primary-color-contrast': 'var(--app-navy)',
  },
});
