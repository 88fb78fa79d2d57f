import { Children, Fragment } from 'react';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme';

export function Menu({ title, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.menu}>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  menu: { marginTop: spacing.xs },
  rows: { paddingVertical: 2 },
}));
