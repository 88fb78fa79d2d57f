import { millis } from '@beehive-seats/core/time';

/** A clock that runs, `aheadMs` ahead of the real one. `onMove` hears each new lead. */
export function runningClock(aheadMs = 0, onMove = () => {}) {
  return {
    now: () => new Date(Date.now() + aheadMs),
    moveTo(instant) {
      aheadMs = millis(instant) - Date.now();
      return onMove(aheadMs);
    },
  };
}

/** A clock that stands still until it is moved. */
export function stoppedClock(instant) {
  return {
    now: () => new Date(instant),
    moveTo(later) {
      instant = later;
    },
  };
}
