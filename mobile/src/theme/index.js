export { makeStyles } from './makeStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { withAlpha } from './themes';
export { useIsNarrow } from './useIsNarrow';
export { useRoomForWords } from './useRoomForWords';
