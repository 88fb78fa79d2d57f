import { Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Scrim } from './Scrim';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

// iOS won't present a Modal from the root while a sheet or a modal screen is already up.
function TopLayer({ children, ...modalProps }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent {...modalProps}>
      {children}
    </Modal>
  );
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onAnswer,
}) {
  const styles = useStyles();
  const cancel = () => onAnswer(false);
  return (
    <TopLayer aria-label={title} onRequestClose={cancel}>
      <View style={styles.frame} onAccessibilityEscape={cancel}>
        <Scrim onPress={cancel} />
        <SlideIn from={16} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title" align="center">
              {title}
            </Text>
            <Text tone="secondary" align="center" style={styles.message}>
              {message}
            </Text>
            <Button
              title={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button title={cancelLabel} variant="secondary" onPress={cancel} />
          </ScrollView>
        </SlideIn>
      </View>
    </TopLayer>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  message: { marginBottom: spacing.md },
}));
