import { randomUUID } from 'node:crypto';
import vector from '../../docs/draw-test-vector.json';
import { buildContentItem } from './content';
import { buildUserSummary } from './userSummaries';

export function buildArticle(fields = {}) {
  const id = randomUUID();
  return {
    id,
    title: 'Lightstick oceans',
    summary: '',
    body: 'The house lights drop.',
    coverUrl: 'https://media.example/cover.jpg',
    readingMinutes: 2,
    publishedAt: '2027-01-08T12:00:00Z',
    item: buildContentItem({ id, sourceType: 'editorial' }),
    ...fields,
  };
}

export function buildGiveaway(fields = {}) {
  return {
    id: randomUUID(),
    title: 'Signed album',
    prize: 'One signed album',
    rules: 'One entry each.',
    imageUrl: null,
    artistId: null,
    endsAt: '2099-01-01T00:00:00Z',
    winnerCount: 1,
    status: 'open',
    entryCount: 0,
    seedHash: vector.seedHash,
    ticketListHash: null,
    seed: null,
    drawnAt: null,
    drawnTickets: [],
    winnerIds: [],
    ownTicket: null,
    ownAward: null,
    ...fields,
  };
}

/** Gives the first tickets of the test vector's drawn order these outcomes. */
export function buildDrawnTickets(...outcomes) {
  return outcomes.map((outcome, index) => ({
    ticket: vector.drawnOrder[index],
    outcome,
    user: outcome === 'won' ? buildUserSummary() : null,
  }));
}

/** The draw of the test vector. */
export function buildDrawnGiveaway(fields = {}) {
  return buildGiveaway({
    status: 'drawn',
    endsAt: '2026-01-01T00:00:00Z',
    drawnAt: '2026-01-02T00:00:00Z',
    entryCount: vector.tickets.length,
    seed: vector.seed,
    ticketListHash: vector.ticketListHash,
    drawnTickets: buildDrawnTickets('won'),
    ...fields,
  });
}
