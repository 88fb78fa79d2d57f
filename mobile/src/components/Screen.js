import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { PinnedText } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

// Keeps the hint or error under a focused field in view too.
const FIELD_CLEARANCE = 56;

/** The frame of every screen. `header` replaces the standard header; other props go to `ScreenHeader`. */
export function Screen({
  header,
  scroll = true,
  scrollRef,
  onRefresh,
  needsConnection,
  footer,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = usePullToRefresh(onRefresh);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: tabBarHeight ? 0 : insets.bottom,
        },
      ]}
    >
      {header ?? <ScreenHeader {...headerProps} />}
      <OfflineBanner needsConnection={needsConnection} />
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={(footer ? footerHeight : 0) + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refresh} tintColor={colors.textSecondary} />}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          <PinnedText>{footer}</PinnedText>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.page,
  },
}));
