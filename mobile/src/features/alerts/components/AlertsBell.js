import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme';
import { useMe } from '../../auth/useMe';
import { useGetAlertsInfiniteQuery } from '../alertsApi';

export function AlertsBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const unreadCount = useGetAlertsInfiniteQuery(undefined, { skip: !me }).currentData?.pages[0].unreadCount;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      onPress={() => navigation.navigate('Alerts')}
    >
      {unreadCount > 0 && <View style={styles.dot} />}
    </IconButton>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
