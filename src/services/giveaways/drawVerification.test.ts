import vector from '../../../docs/draw-test-vector.json';
import { buildDrawnGiveaway, buildDrawnTickets } from '../../../test/factories/discover';
import { verifyDraw } from './drawVerification';

function verifyVector(fields = {}, receipt?) {
  return verifyDraw(buildDrawnGiveaway(fields), vector.tickets, receipt);
}

test.each([
  ['a plain win', 1, ['won']],
  ['an exclusion and a succession', 2, ['excluded', 'won', 'expired', 'won']],
  ['too few entrants', 9, ['won', 'won', 'excluded', 'won', 'won', 'won']],
])('%s is valid', async (_, winnerCount, outcomes) => {
  const result = await verifyVector({ winnerCount, drawnTickets: buildDrawnTickets(...outcomes) });

  expect(result.isValid).toBe(true);
});

test('the own ticket gets its rank', async () => {
  expect((await verifyVector({ ownTicket: vector.drawnOrder[3] })).ownRank).toBe(4);
});

test('a replaced seed is detected', async () => {
  expect((await verifyVector({ seed: '0'.repeat(64) })).isSeedValid).toBe(false);
});

test('a seed hash that differs from the receipt is detected', async () => {
  const receipt = { seedHash: '0'.repeat(64), ownTicket: vector.tickets[0] };

  expect((await verifyVector({}, receipt)).isSeedValid).toBe(false);
});

test('a ticket added after closing is detected', async () => {
  const giveaway = buildDrawnGiveaway({ entryCount: 7 });

  const result = await verifyDraw(giveaway, [...vector.tickets, 'ZZZZZ-ZZZZZ']);

  expect(result.isTicketListValid).toBe(false);
});

test('a list without the own ticket is detected', async () => {
  expect((await verifyVector({ ownTicket: 'ZZZZZ-ZZZZZ' })).isTicketListValid).toBe(false);
});

test('a winner who skipped the order is detected', async () => {
  const drawnTickets = buildDrawnTickets('won', 'won').slice(1);

  expect((await verifyVector({ drawnTickets })).isResultValid).toBe(false);
});

test('a withheld prize is detected', async () => {
  expect((await verifyVector({ winnerCount: 2 })).isResultValid).toBe(false);
});
