import { DAY, HOUR, MINUTE, SECOND } from '@beehive-seats/core/time';
import { expect, test } from 'vitest';
import { createLogger } from '../src/platform/logger.js';
import { openMarket } from './support/market.js';
import { brokenPromises } from './support/promises-kept.js';
import { seeded } from './support/seeded.js';
import { startTestServer } from './support/test-server.js';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2').split(',');
const ROUNDS = Number(process.env.SIMULATION_ROUNDS ?? 120);
const JUMPS = [5 * SECOND, 5 * SECOND, MINUTE, MINUTE, MINUTE, 10 * MINUTE, 25 * MINUTE, 3 * HOUR, 26 * HOUR];

// The seed fixes the choices. Simultaneous requests still land in any order, which is part of the test.
test.for(SEEDS)(
  'every promise survives a market in chaos, seed %s',
  { timeout: ROUNDS * 3000 },
  async (seed, { onTestFinished }) => {
    const errors = [];
    const server = await startTestServer({
      logger: createLogger('error', { write: (line) => errors.push(line) }),
    });
    onTestFinished(server.close);
    await server.startTwin();
    const chance = seeded(seed);
    const { fans, staff, move } = await openMarket(server, chance);

    await server.payments.configure({ faultRate: 0.2, random: seeded(`faults ${seed}`).random });
    for (let round = 0; round < ROUNDS; round++) {
      const answers = (await Promise.all([move(), move(), move(), move()])).flat();
      expect(answers.filter(({ status }) => status === 500)).toEqual([]);
      if (chance.random() < 0.3) await server.advance(chance.pick(JUMPS));
    }

    await server.payments.configure({ faultRate: 0, faults: [] });
    for (let day = 0; day < 3; day++) {
      await Promise.all(fans.map((fan) => fan.ok.post('/dev/banks')));
      await server.advance(DAY);
    }

    expect(await brokenPromises(server)).toEqual([]);
    const { checkedCount, mismatches } = await staff.ok.get('/api/staff/reconciliation');
    expect(mismatches).toEqual([]);
    expect(checkedCount).toBeGreaterThan(ROUNDS / 8);
    expect(errors.filter((line) => !line.includes('payment service didn’t answer'))).toEqual([]);
  },
);
