import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { keepTogether } from './keepTogether';

export const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.4;

const FontScaleLimit = createContext(MAX_FONT_SCALE);

/** Words that don't scroll away grow less with large text, so that they leave room for the screen. */
export const PinnedText = ({ children }) => (
  <FontScaleLimit value={MAX_PINNED_FONT_SCALE}>{children}</FontScaleLimit>
);

export function Text({ variant = 'body', tone = 'default', weight, align, style, children, ...props }) {
  const { tones, fonts } = useTheme();
  const fontScaleLimit = useContext(FontScaleLimit);
  const variants = useVariants();
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimit}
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
