import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { PushAlerts } from '../features/alerts/components/PushAlerts';
import { useTheme } from '../theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function Navigation() {
  const { dark, colors } = useTheme();
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <RootStack />
      {ready && <PushAlerts />}
    </NavigationContainer>
  );
}
