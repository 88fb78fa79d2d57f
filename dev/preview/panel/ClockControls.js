import { after, DAY, formatDayAndClock, HOUR, MINUTE } from '@beehive-seats/core/time';
import { request } from './devApi.js';
import { ActionButton, Section } from './parts.js';

const STEPS = { '+15 min': 15 * MINUTE, '+1 hour': HOUR, '+4 hours': 4 * HOUR, '+1 day': DAY };

export function ClockControls({ now, onMoved }) {
  const advance = (duration) => request('/dev/clock', { now: after(now, duration) }).then(onMoved);
  return (
    <Section title="Clock, Mountain time">
      <time dateTime={now}>{formatDayAndClock(now)}</time>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, duration]) => (
          <ActionButton key={label} action={() => advance(duration)}>
            {label}
          </ActionButton>
        ))}
      </div>
    </Section>
  );
}
