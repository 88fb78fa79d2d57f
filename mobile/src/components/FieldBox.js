import { makeStyles } from '../theme';
import { Row } from './Row';

export function FieldBox({ style, children }) {
  const styles = useStyles();
  return <Row style={[styles.box, style]}>{children}</Row>;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
