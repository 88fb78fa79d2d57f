import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { keepTogether } from './keepTogether';

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', tone = 'default', weight, align, style, children, ...props }) {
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
    >
      {keepTogether(children)}
    </NativeText>
  );
}

const useVariants = makeStyles(({ type }) => type);
