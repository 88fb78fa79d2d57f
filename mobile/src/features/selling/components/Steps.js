import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';

const STEPS = ['Game', 'Seats', 'Price'];

export function Steps({ current }) {
  const styles = useStyles();
  const at = STEPS.indexOf(current);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${at + 1} of ${STEPS.length}: ${current}`}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={[styles.line, index <= at && styles.reached]} />}
          <View style={[styles.dot, index <= at && styles.reached]}>
            {index < at ? (
              <Icon name="check" size={16} tone="onAccent" />
            ) : (
              <Text
                variant="caption"
                weight="bold"
                tone={index === at ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </Text>
            )}
          </View>
          <Text
            variant="caption"
            weight="semiBold"
            tone={index <= at ? 'default' : 'secondary'}
            maxFontSizeMultiplier={1.2}
          >
            {step}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  steps: { paddingHorizontal: spacing.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  dot: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
  },
  reached: { backgroundColor: colors.accent },
}));
