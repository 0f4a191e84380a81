import { paths } from '../../../server/openapi.json';
import { describeAuditAction } from './auditActions';

test('an action reads as a sentence', () => {
  expect(describeAuditAction('mark_prize_sent')).toBe('Marked prize sent');
});

test('the verb of every editor write has a past tense', () => {
  const descriptions = Object.entries(paths)
    .filter(([path]) => path.startsWith('/editor/'))
    .flatMap(([, { get: _read, ...writes }]) => Object.values(writes))
    .map(operation => describeAuditAction(operation.operationId));

  expect(descriptions.filter(description => /^[a-z]/.test(description))).toEqual([]);
});
