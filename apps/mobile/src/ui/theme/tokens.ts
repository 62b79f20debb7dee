import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 18 } as const;
export const radius = { badge: 10, field: 14, card: 20, hero: 24, sheet: 28, round: 999 } as const;
export const sizes = { control: 52, touchTarget: 44 } as const;
export const TRANSITION_DURATION_MS = 220;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'IBMPlexMono_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  numberLarge: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 28 },
  number: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  numberSmall: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

const lightColors = {
  text: '#10282A',
  textSecondary: '#55676A',
  background: '#F2F6F5',
  surface: '#FFFFFF',
  surfaceNested: '#F6F9F8',
  border: '#DBE5E4',
  inputBorder: '#7F9695',
  primary: '#09534F',
  primaryPressed: '#063B39',
  primarySubtle: '#E2EFED',
  onPrimary: '#FFFFFF',
  tabBar: '#09534F',
  onTabBar: '#FFFFFF',
  onTabBarInactive: '#A9CFCB',
  hero: '#0C645E',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CFE6E3',
  error: '#9B1C1C',
  errorSubtle: '#FDE3E0',
  onError: '#FFFFFF',
  info: '#075985',
  infoSubtle: '#E0F0FB',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(8, 22, 23, 0.52)',
};

export type ColorName = keyof typeof lightColors;

export interface SeverityColors {
  stripe: string;
  fill: string;
  text: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** `levels` is indexed by grade, stage or score. */
  severity: { unknown: SeverityColors; levels: SeverityColors[] };
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  severity: {
    unknown: { stripe: '#93A6A5', fill: '#EAEFEE', text: '#4D5F61' },
    levels: [
      { stripe: '#2FA864', fill: '#DFF5E7', text: '#14592F' },
      { stripe: '#E5B80B', fill: '#FCF3CB', text: '#665000' },
      { stripe: '#F08A1C', fill: '#FEE8D0', text: '#833C00' },
      { stripe: '#E5484D', fill: '#FDE1E1', text: '#A01419' },
      { stripe: '#A4122F', fill: '#A4122F', text: '#FFFFFF' },
      { stripe: '#2A2230', fill: '#2A2230', text: '#FFFFFF' },
    ],
  },
  shadows: {
    card: '0 1px 2px rgba(16, 40, 42, 0.05), 0 4px 12px rgba(16, 40, 42, 0.05)',
    floating: '0 8px 24px rgba(16, 40, 42, 0.2)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    text: '#E2EDEC',
    textSecondary: '#97ABAA',
    background: '#0B1516',
    surface: '#142123',
    surfaceNested: '#1B2B2D',
    border: '#2A3D3F',
    inputBorder: '#5F7877',
    primary: '#5CC2B8',
    primaryPressed: '#7CD0C8',
    primarySubtle: '#183533',
    onPrimary: '#042523',
    tabBar: '#0E3533',
    onTabBar: '#FFFFFF',
    onTabBarInactive: '#93BAB6',
    hero: '#1B2B2D',
    onHero: '#FFFFFF',
    onHeroSecondary: '#97ABAA',
    error: '#FF9C94',
    errorSubtle: '#461D1D',
    onError: '#3A0B0B',
    info: '#86D2F8',
    infoSubtle: '#0E2A3A',
    switchThumb: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.64)',
  },
  severity: {
    unknown: { stripe: '#6C807F', fill: '#223234', text: '#AABCBB' },
    levels: [
      { stripe: '#2FA864', fill: '#15382A', text: '#93DEB1' },
      { stripe: '#E5B80B', fill: '#3A3210', text: '#F0D775' },
      { stripe: '#F08A1C', fill: '#432A10', text: '#FBBE7C' },
      { stripe: '#E5484D', fill: '#491B1E', text: '#FBAAA8' },
      { stripe: '#C81E42', fill: '#A4122F', text: '#FFFFFF' },
      { stripe: '#CFC6D6', fill: '#CFC6D6', text: '#1D1622' },
    ],
  },
  shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.3)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
};
