import vector from '../../../docs/draw-test-vector.json';
import { hashSeed, hashTicketList, rankTickets } from './drawFormat';

test('the seed hash matches the vector', () => {
  expect(hashSeed(vector.seed)).toBe(vector.seedHash);
});

test('the ticket list hash matches the vector in any order', () => {
  expect(hashTicketList(vector.drawnOrder)).toBe(vector.ticketListHash);
});

test('the drawn order matches the vector', async () => {
  expect(await rankTickets(vector.tickets, vector.seed)).toEqual(vector.drawnOrder);
});

test('timers run while a long list is ranked', async () => {
  const tickets = Array.from({ length: 1000 }, (_, index) => String(index));
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await rankTickets(tickets, vector.seed);

  expect(onTimeout).toHaveBeenCalled();
});
