import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/ServicesContext';
import { registerForPush, selectPushStatus } from '../alertsSlice';

export function PushDeniedBanner() {
  const { push } = useServices();
  const dispatch = useDispatch();
  if (useSelector(selectPushStatus) !== 'refused') return null;

  // Asking on every return to the app would loop on Android, where the permission prompt itself counts as leaving.
  function openSettings() {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      appState.remove();
      dispatch(registerForPush(push));
    });
    push.openSettings();
  }

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      action={{ title: 'Open Settings', onPress: openSettings }}
    >
      You could miss a price drop or a deadline. We still text your verified number about sales and transfer
      problems.
    </Notice>
  );
}
