import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { TabButton } from './TabButton';

const TABS = {
  Home: { label: 'Home', icon: 'home-variant' },
  Sell: { label: 'Sell', icon: 'tag-plus' },
  Activity: { label: 'My activity', icon: 'ticket-confirmation' },
  Account: { label: 'Account', icon: 'account-circle' },
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function select(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          active={index === state.index}
          onPress={() => select(route)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
