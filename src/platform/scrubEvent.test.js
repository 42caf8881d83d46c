import { scrubEvent } from './scrubEvent.js';

const scrubMessage = (value) =>
  scrubEvent({ exception: { values: [{ type: 'Error', value }] } }).exception.values[0].value;

test.each([
  ['No route from 45.8992,6.1294', 'No route from [coordinate],[coordinate]'],
  ['Unknown user demo@example.com', 'Unknown user [email]'],
  ['Bad token eyJhbGc.eyJzdWI.c2ln', 'Bad token [token]'],
  ['GET https://example.com/getTile/15/16941/11666.png failed', 'GET [url] failed'],
  ['Cannot write 15/16941/11666', 'Cannot write [tile]'],
])('scrubs the error message %s', (message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});

test('drops the breadcrumbs, extra data, request and user', () => {
  const event = { level: 'error', breadcrumbs: [{}], extra: {}, request: {}, user: { id: 'a' } };
  expect(scrubEvent(event)).toEqual({ level: 'error' });
});
