import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import {encode as encodePng} from 'fast-png';
import {decode as decodeJpeg} from 'jpeg-js';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../server/paths';
import {createBundle} from './createBundle';
import {createHermesContext} from './createHermesContext';

const COLD_METRO_TIMEOUT_MS = 600_000;
const NOTES = 'Żółć Привет ⅓ 東京';
const TRANSPARENT_PNG = Buffer.from(
  encodePng({width: 8, height: 8, data: new Uint8Array(8 * 8 * 4)}),
).toString('base64');

const readFont = fileName =>
  readFileSync(path.join(ROOT_DIRECTORY, 'assets/fonts', fileName), 'base64');

let probe;

beforeAll(async () => {
  const {code} = await createBundle({
    platform: 'ios',
    entryFile: 'dev/bundle/hermesProbe.ts',
    bundlePath: path.join(BUILD_DIRECTORY, 'hermes-probe/probe.bundle'),
  });
  const context = createHermesContext();
  // The first of the two closing calls runs InitializeCore, which needs a phone.
  vm.runInContext(code.replace(/^__r\(\d+\);\n(?=__r\()/m, ''), context);
  probe = context.probe;
}, COLD_METRO_TIMEOUT_MS);

it('starts from a context without the globals that Hermes lacks', () => {
  const types = vm.runInContext(
    '[typeof crypto, typeof TextDecoder, typeof Buffer, typeof structuredClone, typeof Intl.PluralRules]',
    createHermesContext(),
  );

  expect(new Set(types)).toEqual(new Set(['undefined']));
});

it('makes a PDF with a logo and non-Latin notes', async () => {
  const [pdf] = await probe.createPdf(NOTES, TRANSPARENT_PNG, readFont);

  const text = execFileSync('pdftotext', ['-', '-'], {
    input: Buffer.from(pdf, 'base64'),
    encoding: 'utf8',
  });
  expect(text.replace(/\s+/g, ' ')).toContain(NOTES);
});

it('validates a take row', () => {
  expect([800, 'high'].map(probe.isTakeValid)).toEqual([true, false]);
});

it('validates a typed take number', () => {
  expect(['3', 'x'].map(probe.isTakeNumberValid)).toEqual([true, false]);
});

it('encrypts and decrypts a row', () => {
  const {ciphertext, notes} = probe.encryptAndDecryptRow(NOTES);

  expect(Buffer.from(ciphertext, 'base64').toString()).not.toContain('Привет');
  expect(notes).toBe(NOTES);
});

it('formats plurals', () => {
  expect([1, 1284].map(probe.formatTakeCount)).toEqual([
    '1 take',
    '1,284 takes',
  ]);
});

it("finds the paper size of a locale's region", () => {
  expect(['en', 'en-GB'].map(probe.getPaperSize)).toEqual(['Letter', 'A4']);
});

it('converts a transparent PNG logo to a white JPEG', async () => {
  const jpeg = await probe.convertLogo(TRANSPARENT_PNG);

  const {data} = decodeJpeg(Buffer.from(jpeg, 'base64'), {useTArray: true});
  expect([...data.slice(0, 3)]).toEqual([255, 255, 255]);
});

it('converts a JPEG logo', async () => {
  const jpeg = await probe.convertLogo(TRANSPARENT_PNG);

  const converted = Buffer.from(await probe.convertLogo(jpeg), 'base64');
  expect(decodeJpeg(converted, {useTArray: true}).width).toBe(8);
});
