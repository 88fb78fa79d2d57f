import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { useIsOffline } from '../../../store/useIsOffline';
import { useLiveNotifications } from '../../../store/useLive';
import { useMe } from '../../auth/useMe';
import { registerForPush, selectPushStatus } from '../alertsSlice';
import { openNotification } from '../openAlert';

/** Registers this phone for alerts, shows them and opens the tapped ones. Mount it once navigation is ready. */
export function PushAlerts() {
  const { push } = useServices();
  const dispatch = useDispatch();
  const me = useMe();
  const offline = useIsOffline();
  const shouldRegister = useSelector(selectPushStatus) === 'unregistered' && me !== null && !offline;

  useEffect(() => {
    if (shouldRegister) dispatch(registerForPush(push));
  }, [shouldRegister, dispatch, push]);

  useLiveNotifications((alert) => {
    if (alert.push) push.show(alert);
  });

  useEffect(() => push.onNotification(openNotification), [push]);

  return null;
}
