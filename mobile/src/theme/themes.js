const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 };
const radius = { inset: 12, field: 14, card: 16, pill: 20, dialog: 20, sheet: 24, round: 999 };
const touchTarget = 44;

const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

const type = {
  hero: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

const brand = { accent: '#FFCC00', onAccent: '#000000', onTeam: '#FFFFFF', mapChosen: '#FFCC00' };

function defineTheme({ dark, palette, shadows }) {
  const colors = { ...brand, ...palette };
  const tones = {
    default: colors.text,
    secondary: colors.textSecondary,
    accent: colors.accentText,
    good: colors.good,
    info: colors.info,
    warning: colors.warning,
    danger: colors.danger,
    onAccent: colors.onAccent,
    onTeam: colors.onTeam,
    inverse: colors.page,
  };
  return { dark, colors, tones, shadows, spacing, radius, touchTarget, fonts, type };
}

export const lightTheme = defineTheme({
  dark: false,
  palette: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    inset: '#F5F7FA',
    text: '#111111',
    textSecondary: '#5F6368',
    border: '#E5E7EB',
    accentText: '#7A5F00',
    good: '#0B7237',
    info: '#1260B0',
    warning: '#9A5000',
    danger: '#B3261E',
    mapListed: '#FFEB99',
    mapEmpty: '#ECEFF3',
    skeleton: '#ECEFF3',
    scrim: '#00000099',
  },
  shadows: { card: '0 1px 3px #0000000F', floating: '0 6px 24px #00000026', glow: '0 4px 14px #FFCC0047' },
});

export const darkTheme = defineTheme({
  dark: true,
  palette: {
    page: '#000000',
    card: '#161616',
    inset: '#222222',
    text: '#FFFFFF',
    textSecondary: '#A0AAB5',
    border: '#FFFFFF26',
    accentText: '#FFCC00',
    good: '#2ED573',
    info: '#64B5F6',
    warning: '#FFA733',
    danger: '#FF7B72',
    mapListed: '#6B5600',
    mapEmpty: '#2A2A2A',
    skeleton: '#2A2A2A',
    scrim: '#000000BF',
  },
  shadows: { card: '0 1px 3px #00000066', floating: '0 6px 24px #000000A6', glow: '0 4px 14px #FFCC0038' },
});

/** A six-digit hex color at an opacity from 0 to 1. */
export const withAlpha = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
