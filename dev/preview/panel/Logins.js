import { tokenStore } from '../services/tokenStore.js';
import { request } from './devApi.js';
import { ActionButton, List, Section } from './parts.js';

export function Logins({ logins, restartApp }) {
  async function signIn({ email, password }) {
    const { token } = await request('/api/sessions', { email, password });
    await restartApp(async () => {
      await tokenStore.save(token);
      // What the app saved belongs to the user before.
      for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
    });
  }

  return (
    <Section title="Test logins">
      <List items={logins} empty="This database has no demo data. Create an account in the app.">
        {(login) => (
          <>
            <div>
              <strong>{login.label}</strong>
              <p>
                {login.email} · {login.password}
              </p>
            </div>
            <ActionButton
              className="primary"
              aria-label={`Sign in as ${login.label}`}
              action={() => signIn(login)}
            >
              Sign in
            </ActionButton>
          </>
        )}
      </List>
    </Section>
  );
}
