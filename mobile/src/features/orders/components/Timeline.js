import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';

const ICONS = { done: 'check', noted: 'exclamation-thick', stopped: 'close' };

function Step({ step: { title, state, detail }, following }) {
  const styles = useStyles();
  return (
    <Row role="listitem" accessible align="stretch" gap="md">
      <View style={styles.track}>
        <View style={[styles.dot, styles[state]]}>
          {ICONS[state] && <Icon name={ICONS[state]} size={14} tone="inverse" />}
        </View>
        {following && <View style={[styles.line, following.state !== 'later' && styles.done]} />}
      </View>
      <View style={[styles.words, following && styles.spaced]}>
        <Text variant="strong" tone={state === 'later' ? 'secondary' : 'default'}>
          {title}
        </Text>
        {state !== 'later' && (
          <Text variant="caption" tone="secondary">
            {detail ?? 'Up next'}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function Timeline({ steps }) {
  return (
    <Card role="list" aria-label="Timeline">
      {steps.map((step, index) => (
        <Step key={index} step={step} following={steps[index + 1]} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  track: { alignItems: 'center' },
  dot: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  done: { backgroundColor: colors.good },
  noted: { backgroundColor: colors.warning },
  stopped: { backgroundColor: colors.danger },
  next: { borderWidth: 6, borderColor: colors.accent },
  later: { borderWidth: 2, borderColor: colors.border },
  words: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
