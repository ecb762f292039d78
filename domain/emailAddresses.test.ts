import fc from 'fast-check';
import {emailSchema, parseEmailAddresses} from './emailAddresses';

describe('parseEmailAddresses', () => {
  it.each([
    [
      'line breaks and repeats',
      'Post <Post@Example.com>; dit@example.com,\r\n\r\nPOST@example.com\n',
    ],
    ['spaces', 'post@example.com dit@example.com'],
    [
      'Outlook surnames',
      'Supervisor, Post <post@example.com>; Cart, DIT (Main) <dit@example.com>',
    ],
    [
      'Outlook quoted addresses',
      "To: 'post@example.com' <post@example.com>; 'dit@example.com'",
    ],
    [
      'Outlook links',
      'post@example.com<mailto:post@example.com>; DIT [mailto:dit@example.com]',
    ],
    [
      'Gmail names',
      '"Supervisor, Post; Picture" <post@example.com>, DIT <dit@example.com>, ',
    ],
    [
      'a display name that is another address',
      '"old@example.com via List" <post@example.com>, dit@example.com',
    ],
    [
      'a wrapped header',
      'Cc: Post\n <post@example.com>, DIT\n<dit@example.com>',
    ],
    [
      'spreadsheet cells',
      'Name\tRole\tEmail\nPost house\tpost\tpost@example.com\n\t\t\nCart\tDIT\tdit@example.com\t555 0100',
    ],
    ['a spreadsheet column', 'E-mail\npost@example.com\ndit@example.com'],
    [
      'CSV rows',
      '"Email Address","Role"\n"post@example.com","Post"\n"dit@example.com","DIT"',
    ],
    [
      'call sheet lines',
      'Post: post@example.com\nDigital Imaging Technician dit@example.com.',
    ],
    ['direction marks', '\u202Apost@example.com\u202C,\u00A0dit@example.com'],
    ['full-width separators', 'post@example.com，dit@example.com；'],
  ])('reads a list with %s', (_description, text) => {
    expect(parseEmailAddresses(text)).toEqual({
      addresses: ['post@example.com', 'dit@example.com'],
      invalidEntries: [],
    });
  });

  it.each(["o'post@example.com", 'post+dailies@mail.example.co.uk'])(
    'keeps %s whole',
    address => {
      expect(parseEmailAddresses(address).addresses).toEqual([address]);
    },
  );

  it.each([
    'post',
    'post@',
    'post@example',
    'post@@example.com',
    'post@example..com',
    'Post.example.com',
    'post @example.com',
    'post house@example.com',
    'Post <post@example>',
  ])('reports %j and keeps the other address', entry => {
    expect(parseEmailAddresses(`${entry}, dit@example.com`)).toEqual({
      addresses: ['dit@example.com'],
      invalidEntries: [entry],
    });
  });

  it('reports a name that Outlook did not resolve', () => {
    expect(
      parseEmailAddresses('Post House; dit@example.com').invalidEntries,
    ).toEqual(['Post House']);
  });

  it('reports a spreadsheet row without an address', () => {
    expect(
      parseEmailAddresses('Cart\tdit@example.com\nPost\tTBC').invalidEntries,
    ).toEqual(['Post TBC']);
  });

  it('returns only addresses that the schema accepts unchanged', () => {
    const fragment = fc.constantFrom(
      ...['a', 'B', '@', '.com', 'x@example.com', ' ', ',', ';'],
      ...['<', '>', '"', "'", '\n', '\t', ':'],
    );

    fc.assert(
      fc.property(fc.array(fragment, {maxLength: 20}), fragments => {
        const {addresses} = parseEmailAddresses(fragments.join(''));
        expect(addresses.map(item => emailSchema.validateSync(item))).toEqual(
          addresses,
        );
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('emailSchema', () => {
  it('trims an address and converts it to lower case', () => {
    expect(emailSchema.validateSync(' Post@Example.com ')).toBe(
      'post@example.com',
    );
  });

  it.each([
    ['', 'emailRequired'],
    ['post@example', 'emailInvalid'],
    ['post@example.com,dit@example.com', 'emailInvalid'],
    [`${'a'.repeat(250)}@example.com`, 'emailInvalid'],
  ])('refuses %j with %s', (text, expected) => {
    expect(() => emailSchema.validateSync(text)).toThrow(expected);
  });
});
