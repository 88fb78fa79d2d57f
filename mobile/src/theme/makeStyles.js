import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Turns `theme => styles` into a hook whose style sheet is built once for each theme. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
