import { Argument } from 'commander';
import pg from 'pg';
import { EXIT, Failure } from './failure.js';
import { run } from './run.js';

const ROLES = { grant: 'staff', revoke: 'fan' };

const SET_ROLE = `
  WITH changed AS (UPDATE users SET role = $2 WHERE email = lower($1) AND role <> $2 RETURNING id),
  logged AS (INSERT INTO staff_actions (action, subject_id, details, created_at) SELECT $3, id, '{}', now() FROM changed)
  SELECT email FROM users WHERE email = lower($1)`;

async function query(sql, parameters) {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString)
    throw new Failure(EXIT.usage, 'Set DATABASE_URL to the server’s PostgreSQL address.');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } catch (error) {
    throw new Failure(
      EXIT.unreachable,
      `Couldn’t use the database at DATABASE_URL: ${error.message || error.code}`,
    );
  } finally {
    await client.end();
  }
}

await run('staff-role', (program) =>
  program
    .description('Give an account the staff role, or take it away. Needs DATABASE_URL.')
    .addArgument(new Argument('<change>').choices(Object.keys(ROLES)))
    .argument('<email>', 'an account made in the app')
    .action(async (change, email) => {
      const [user] = await query(SET_ROLE, [email, ROLES[change], `role.${change}`]);
      if (!user)
        throw new Failure(EXIT.refused, `No account has the email ${email}. Sign up in the app first.`);
      console.log(`${user.email} is ${change === 'grant' ? 'staff' : 'not staff'}.`);
    }),
);
