import { useRef } from 'react';
import { AlertControls } from './AlertControls.js';
import { ClockControls } from './ClockControls.js';
import { useDevServer } from './devApi.js';
import { Logins } from './Logins.js';
import { Payments, Texts } from './Records.js';
import { TestNumbers } from './TestNumbers.js';
import './workbench.css';

const START_URL = window.location.href;

export function Workbench() {
  const phone = useRef(null);
  const [server, refresh] = useDevServer();

  const load = (url) =>
    new Promise((resolve) => {
      phone.current.addEventListener('load', resolve, { once: true });
      phone.current.contentWindow.location.replace(url);
    });

  async function restartApp(whileClosed) {
    await load('about:blank');
    await whileClosed();
    await load('/');
  }

  function showNewTime() {
    // The app reads the server's clock when it refetches, which it does on coming back to the foreground.
    phone.current.contentDocument.dispatchEvent(new Event('visibilitychange'));
    return refresh();
  }

  return (
    <main className="workbench">
      <iframe ref={phone} className="phone" title="Beehive Seats" src={START_URL} />
      <aside className="panel" aria-label="Dev panel">
        <header>
          <img src="/favicon.svg" alt="" />
          <div>
            <h1>Dev panel</h1>
            <p>The real app and server. Payments, texts, alerts and the clock are stand-ins.</p>
          </div>
        </header>
        {server ? (
          <div className="columns">
            <div>
              <Logins logins={server.logins} restartApp={restartApp} />
              <TestNumbers title="Test cards" numbers={server.cards} />
              <TestNumbers title="Test bank accounts" numbers={server.banks} />
            </div>
            <div>
              <ClockControls now={server.now} onMoved={showNewTime} />
              <Texts texts={server.texts} />
              <Payments payments={server.payments} />
              <AlertControls restartApp={restartApp} />
            </div>
          </div>
        ) : (
          <p role="status">Waiting for the dev server…</p>
        )}
      </aside>
    </main>
  );
}
