import {parseInviteToken} from './inviteLink';

const TOKEN = 'Zm9v-YmFy_YmF6cXV4Zm9vYmFyYmF6cXV4Zm9vYmFyY';

it.each([
  ['an app link', `rollsheet://invite/${TOKEN}`],
  ['a mailed link', `https://example.com/invite#${TOKEN}`],
  [
    'a link with white space around it',
    `\n https://example.com/invite#${TOKEN} `,
  ],
  [
    'a link inside a sentence',
    `Open <https://example.com/invite#${TOKEN}>, please.`,
  ],
  [
    'a link that a mail filter has wrapped',
    `https://filter.example.com/?url=https%3A%2F%2Fexample.com%2Finvite%23${TOKEN}&data=05`,
  ],
])('reads the token of %s', (_, text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

it.each([
  ['a link without a token', 'https://example.com/invite'],
  ['a truncated link', 'https://example.com/invite#Zm9v-YmFy'],
  ['another app link', `rollsheet://project/${TOKEN}`],
])('finds no token in %s', (_, text) => {
  expect(parseInviteToken(text)).toBeNull();
});
