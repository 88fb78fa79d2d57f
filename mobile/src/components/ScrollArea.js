import { ScrollView } from 'react-native';
import { makeStyles } from '../theme';

/** Holds what stands in for a screen's list, so that its button can be reached with large text. */
export function ScrollArea({ children }) {
  const styles = useStyles();
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
}));
