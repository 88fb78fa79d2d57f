import { MINUTE } from '@beehive-seats/core/time';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffset } from './clockSlice';

const readClock = (offset) => ({ offset, now: new Date(Date.now() + offset) });

/** The time by the server's clock, which judges every deadline, whatever the phone's says. */
export function useNow(everyMs = MINUTE) {
  const offset = useSelector(selectClockOffset);
  const [reading, setReading] = useState(() => readClock(offset));
  if (reading.offset !== offset) setReading(readClock(offset));

  useEffect(() => {
    const timer = setInterval(() => setReading(readClock(offset)), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, offset]);

  return reading.now;
}
