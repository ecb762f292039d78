import {parseLensList} from './lensList';

const EXPECTED_LENSES = [
  {
    setName: 'Set 1',
    focalMm: 50,
    focalMaxMm: null,
    make: 'Cooke S4/i',
    serial: '004512',
  },
  {
    setName: 'Zooms',
    focalMm: 24,
    focalMaxMm: 290,
    make: 'Angénieux',
    serial: null,
  },
];

const ROWS = [
  ['Set', 'Focal length', 'Make', 'Serial'],
  ['Set 1', '50', 'Cooke S4/i', '004512'],
  ['Zooms', '24-290 mm', 'Angénieux', ''],
];

const joinRows = (rows: string[][], delimiter = '\t', lineEnding = '\n') =>
  rows.map(cells => cells.join(delimiter)).join(lineEnding);

const parseRow = (...cells: string[]) =>
  parseLensList(joinRows([['Set', 'Focal length', 'Serial'], cells]));

describe('layout', () => {
  test.each([
    ['tabs', joinRows(ROWS)],
    ['commas', joinRows(ROWS, ',')],
    ['semicolons', joinRows(ROWS, ';')],
    ['spaces around delimiters', joinRows(ROWS, ' , ')],
    ['CRLF line endings', joinRows(ROWS, '\t', '\r\n')],
    ['a byte order mark', `\uFEFF${joinRows(ROWS)}`],
    ['reversed columns', joinRows(ROWS.map(cells => [...cells].reverse()))],
    ['a title row', `Lenses\nRental list, week 1; A cam\n${joinRows(ROWS)}`],
    ['empty rows', joinRows(ROWS, '\t', '\n\t\t\t\n\n')],
    ['a repeated header', joinRows([...ROWS.slice(0, 1), ...ROWS])],
    ['an unknown column', joinRows(ROWS.map(cells => ['Qty', ...cells]))],
    [
      'quoted cells',
      joinRows(
        ROWS.map(cells => cells.map(cell => `"${cell}"`)),
        ',',
      ),
    ],
  ])('reads the same lenses with %s', (_, text) => {
    expect(parseLensList(text)).toEqual({lenses: EXPECTED_LENSES, errors: []});
  });

  test.each([
    ['SET', 'FOCAL LENGTH', 'MAKE', 'S/N'],
    ['Lens set', 'Focal (mm)', 'Manufacturer', 'Serial No.'],
    ['set_name', 'focalLength', 'Make / series', 'Serial #'],
    ['Kit', 'Lens', 'Brand', 'SN'],
  ])('recognises the headings %s, %s, %s, %s', (...headings) => {
    const text = joinRows([headings, ...ROWS.slice(1)]);
    expect(parseLensList(text).lenses).toEqual(EXPECTED_LENSES);
  });

  test('reads the long end of a zoom from its own column', () => {
    const {lenses} = parseLensList('Set,Focal,Focal max\nZooms,15,40');
    expect(lenses).toMatchObject([{focalMm: 15, focalMaxMm: 40}]);
  });

  test('names the set after the series when there is no set column', () => {
    const {lenses} = parseLensList('Make,Series,Focal\nCooke,S4/i,50');
    expect(lenses).toMatchObject([{setName: 'S4/i', make: 'Cooke S4/i'}]);
  });

  test('tells two lenses of one series and focal length apart by model', () => {
    const {lenses} = parseLensList(
      'Series,Model,Focal\nV-Lite,V-Lite 55,55\nV-Lite,V-Lite 55 Macro,55',
    );
    expect(lenses.map(({make}) => make)).toEqual(['V-Lite', 'V-Lite 55 Macro']);
  });

  test('gives defaultSetName to a row without a set', () => {
    const {lenses} = parseLensList('Focal,Make\n50,Cooke', 'Set 3');
    expect(lenses).toMatchObject([{setName: 'Set 3'}]);
  });
});

describe('cells', () => {
  test.each([
    ['50', 50, null],
    ['50mm', 50, null],
    ['9,5', 9.5, null],
    ['24-290 mm', 24, 290],
    ['15.5 – 45MM', 15.5, 45],
    ['24mm to 290mm', 24, 290],
  ])('reads the focal length %s', (text, focalMm, focalMaxMm) => {
    expect(parseRow('Set 1', text).lenses).toMatchObject([
      {focalMm, focalMaxMm},
    ]);
  });

  test.each(['004512', '#004512', 'S/N 004512', "'004512"])(
    'keeps the zeros of the serial %s',
    serial => {
      expect(parseRow('Set 1', '50', serial).lenses).toMatchObject([
        {serial: '004512'},
      ]);
    },
  );
});

describe('errors', () => {
  test.each([
    ['missingFocalLength', ['Set 1', '', '12']],
    ['invalidFocalLength', ['Set 1', 'fifty']],
    ['invalidFocalLength', ['Set 1', '290-24']],
    ['invalidFocalLength', ['Set 1', '1,000']],
    ['invalidFocalLength', ['Set 1', '0']],
    ['missingSetName', ['', '50']],
    ['nameTooLong', ['x'.repeat(81), '50']],
    ['serialTooLong', ['Set 1', '50', '1'.repeat(41)]],
    ['roundedSerial', ['Set 1', '50', '1.23457E+11']],
    ['extraCells', ['Set 1', '9', '5', '12']],
    ['unclosedQuote', ['"Set 1', '50']],
  ])('reports %s for the row %j', (reason, cells) => {
    expect(parseRow(...cells)).toMatchObject({
      lenses: [],
      errors: [{rowNumber: 2, reason}],
    });
  });

  test('numbers a bad row as the spreadsheet does', () => {
    const {errors} = parseLensList('Title\n\nSet,Focal\nA,50\n\nA,wide');
    expect(errors).toEqual([
      {rowNumber: 6, reason: 'invalidFocalLength', rowText: 'A · wide'},
    ]);
  });

  test('keeps the first of two identical rows', () => {
    expect(parseLensList('Set,Focal\nA,50\na,50mm')).toMatchObject({
      lenses: [{setName: 'A'}],
      errors: [{rowNumber: 3, reason: 'repeatedLens'}],
    });
  });

  test.each([
    ['missingHeader', 'Set 1,50,004512'],
    ['pasteTooLarge', 'x'.repeat(1_000_001)],
    ['tooManyRows', `Set,Focal${'\n'.repeat(20_000)}A,50`],
    ['tooManyRows', `Set,Focal\n${'A,50\n'.repeat(2001)}`],
  ])('refuses the whole paste with %s', (reason, text) => {
    expect(parseLensList(text)).toEqual({
      lenses: [],
      errors: [{rowNumber: null, reason, rowText: ''}],
    });
  });
});

describe('an order that describes each item in one cell', () => {
  const parseItem = (item: string) =>
    parseLensList(`Qty\tDescription\tSerial #\n1\t${item}\t0412`);

  test.each([
    ['Cooke S4/i 18mm T2', 'Cooke S4/i', 18, null],
    ['9,5 mm Ultra Prime T2.1', 'Ultra Prime', 9.5, null],
    ['Optimo 24-290mm T2.8', 'Optimo', 24, 290],
    ['EF 100mm–400mm f/4.5-5.6', 'EF', 100, 400],
  ])('reads %s', (item, make, focalMm, focalMaxMm) => {
    expect(parseItem(item).lenses).toEqual([
      {setName: make, make, focalMm, focalMaxMm, serial: '0412'},
    ]);
  });

  test.each(['15mm rods', 'Cooke 18mm 25mm T2', 'Cooke 18, 25, 32mm T2'])(
    'names %s as a bad row',
    item => {
      expect(parseItem(item).errors).toMatchObject([
        {rowNumber: 2, reason: 'invalidFocalLength'},
      ]);
    },
  );
});
