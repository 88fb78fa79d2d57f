import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { SlideIn } from './SlideIn';
import { PinnedText, Text } from './Text';

export function Sheet({ visible, title, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <Scrim onPress={onClose} />
        <SlideIn from={80} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.section, styles.footer]}>
              <PinnedText>{footer}</PinnedText>
            </View>
          )}
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    marginTop: spacing.xxxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.gutter },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: { paddingTop: spacing.sm },
}));
