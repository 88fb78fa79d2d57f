import { useSyncExternalStore } from 'react';
import { STORAGE_KEYS } from '../services/storageKeys.js';
import { Section } from './parts.js';

function onStorage(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

const useStored = (key) => useSyncExternalStore(onStorage, () => localStorage.getItem(key));

export function AlertControls({ restartApp }) {
  const refused = useStored(STORAGE_KEYS.pushRefused) === 'true';
  const lastAlert = useStored(STORAGE_KEYS.lastAlert);

  const restartWith = (key, value) =>
    restartApp(() => {
      localStorage.setItem(key, value);
      // The browser tells only the other windows.
      window.dispatchEvent(new Event('storage'));
    });

  return (
    <Section title="Alerts">
      <div className="buttons">
        <button disabled={!lastAlert} onClick={() => restartWith(STORAGE_KEYS.launchAlert, lastAlert)}>
          Cold-start from the last alert
        </button>
        <label>
          <input
            type="checkbox"
            checked={refused}
            onChange={() => restartWith(STORAGE_KEYS.pushRefused, !refused)}
          />
          Refuse permission
        </label>
      </div>
    </Section>
  );
}
