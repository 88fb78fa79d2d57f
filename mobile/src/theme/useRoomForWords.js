import { useWindowDimensions } from 'react-native';

const LONG_WORD_WIDTH = 84;

/** The style for words in a wrapping row: what is beside them drops below before a word has to break. */
export function useRoomForWords(wordWidth = LONG_WORD_WIDTH) {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: wordWidth * fontScale };
}
