import { recordActivity, useAbsenceStore } from './absenceStore';

const LAST_ACTIVE_AT = '2027-01-08T00:00:00.000Z';

function getDigestSinceAfter(...timestamps) {
  timestamps.forEach(timestamp => recordActivity(new Date(timestamp)));
  return useAbsenceStore.getState().digestSince;
}

test('the first start offers no digest', () => {
  expect(getDigestSinceAfter(LAST_ACTIVE_AT)).toBeNull();
});

test('less than six hours away offers no digest', () => {
  expect(getDigestSinceAfter(LAST_ACTIVE_AT, '2027-01-08T05:59:00Z')).toBeNull();
});

test('six hours away offers a digest from the last activity', () => {
  expect(getDigestSinceAfter(LAST_ACTIVE_AT, '2027-01-08T06:00:00Z')).toBe(LAST_ACTIVE_AT);
});

test('an unread digest is kept after further activity', () => {
  expect(getDigestSinceAfter(LAST_ACTIVE_AT, '2027-01-08T07:00:00Z', '2027-01-08T07:01:00Z')).toBe(
    LAST_ACTIVE_AT,
  );
});
