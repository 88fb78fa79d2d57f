import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { keepTogether } from './keepTogether';

export const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.4;
// Type that starts large grows less, as the phone's own does, so that a word still fits on a line.
const LARGE_TYPE_SCALES = { title: 1.6, display: 1.5, hero: 1.4 };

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
      maxFontSizeMultiplier={Math.min(fontScaleLimit, LARGE_TYPE_SCALES[variant] ?? MAX_FONT_SCALE)}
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
