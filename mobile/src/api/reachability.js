import { SECOND } from '@beehive-seats/core/time';
import NetInfo from '@react-native-community/netinfo';
import { REQUEST_TIMEOUT } from './client';

/** Reports whether our own server answers, which a phone with full bars can't tell from its network. */
export function watchReachability(apiUrl, onChange) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest(response) {
      onChange(response.ok);
      return response.ok;
    },
    reachabilityShortTimeout: 3 * SECOND,
    reachabilityRequestTimeout: REQUEST_TIMEOUT,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // Android says true for the internet at large, so only the probe above may say that we are back.
    if (isInternetReachable === false) onChange(false);
  });
}

export const recheckReachability = () => NetInfo.refresh();
