import { EMPTY_SESSION, recordRowChange } from './weavingSession';

const SESSION = { sessionStartRow: 4, lastWovenAt: '2026-03-01T10:00:00.000Z' };

test('the first row change starts a session at the previous row', () => {
  expect(recordRowChange(EMPTY_SESSION, 0, '2026-03-01T10:00:00.000Z')).toEqual({
    sessionStartRow: 0,
    lastWovenAt: '2026-03-01T10:00:00.000Z',
  });
});

test('a row change within 30 minutes continues the session', () => {
  expect(recordRowChange(SESSION, 9, '2026-03-01T10:29:59.000Z').sessionStartRow).toBe(4);
});

test('a row change after 30 minutes starts a new session', () => {
  expect(recordRowChange(SESSION, 9, '2026-03-01T10:30:00.000Z').sessionStartRow).toBe(9);
});

test('a row change after the clock was set back a day starts a new session', () => {
  expect(recordRowChange(SESSION, 9, '2026-02-28T10:00:00.000Z').sessionStartRow).toBe(9);
});
