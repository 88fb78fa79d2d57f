import { useWindowDimensions } from 'react-native';

const LONG_WORD_WIDTH = 84;
// Fits "Timberwolves". At the usual text size, that much room would break up every row of a small phone.
const LONGEST_WORD_WIDTH = 98;

/** The style for words in a wrapping row: what is beside them drops below before a word has to break. */
export function useRoomForWords() {
  const { fontScale } = useWindowDimensions();
  const wordWidth = fontScale > 1 ? LONGEST_WORD_WIDTH : LONG_WORD_WIDTH;
  return { flexGrow: 1, flexShrink: 1, flexBasis: wordWidth * fontScale };
}
