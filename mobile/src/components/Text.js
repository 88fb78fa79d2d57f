import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../theme';

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', tone = 'default', weight, align, style, ...props }) {
  const { tones, fonts } = useTheme();
  const variants = useVariants();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        { color: tones[tone], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}

const useVariants = makeStyles(({ type }) => type);
