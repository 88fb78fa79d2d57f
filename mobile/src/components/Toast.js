import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { PinnedText, Text } from './Text';

export function Toast({ message, tone = 'good' }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = (
    <SlideIn
      from={-24}
      accessible
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.toast, { top: insets.top }]}
    >
      <Icon name={tone === 'good' ? 'check-circle' : 'alert-circle'} size={22} tone={tone} />
      <PinnedText>
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </PinnedText>
    </SlideIn>
  );
  // On iOS, modal screens cover the root view.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const useStyles = makeStyles(({ colors, spacing, radius, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: 52,
    marginTop: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
