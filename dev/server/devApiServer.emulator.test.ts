import {getLoopbackUrl} from '../backendAddress';
import {getTestBackend} from '../testing/testBackend';

const listMessagesFrom = origin =>
  fetch(`${getLoopbackUrl(getTestBackend().ports.devApi)}/listMessages`, {
    method: 'POST',
    headers: {origin},
    body: '{"to":"nobody@example.com"}',
  });

test('answers the preview', async () => {
  const response = await listMessagesFrom('http://localhost:5173');

  expect(await response.json()).toEqual([]);
});

test('refuses a page from another site', async () => {
  const response = await listMessagesFrom('https://example.com');

  expect(response.status).toBe(403);
});
