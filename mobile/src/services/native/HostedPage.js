import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { makeStyles, useTheme } from '../../theme';

// The library matches its list by prefix and hands every other link to whichever app claims it, so we judge instead.
const EVERY_ORIGIN = ['*'];

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The payment provider's card or bank page. It can neither leave its origin nor be spoken for by another. */
export function HostedPage({ url, title, onMessage, onError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOwnOrigin = (address) => new URL(address).origin === new URL(url).origin;
  const fail = () => onError();

  function receive({ nativeEvent }) {
    if (!isOwnOrigin(nativeEvent.url)) return;
    const message = parseMessage(nativeEvent.data);
    if (message) onMessage(message);
  }

  function mayLoad(request) {
    // Card fields are frames from other origins. Only iOS asks about those; Android leaves `isTopFrame` out.
    if (request.isTopFrame === false || isOwnOrigin(request.url)) return true;
    if (request.url.startsWith('https://')) Linking.openURL(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      style={styles.page}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      onMessage={receive}
      onError={fail}
      onHttpError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      incognito
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator aria-label="Loading" color={colors.accentText} style={styles.cover} />
      )}
      renderError={() => <View style={styles.cover} />}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
}));
