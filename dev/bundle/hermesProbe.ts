/** Bundled by hermesProbe.test.ts, which calls these with Hermes's globals only. */
import '../../adapters/native/polyfills';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import keyBy from 'lodash/keyBy';
import {convertToLogoJpeg} from '../../domain/logoImage';
import {getRegionalSettings} from '../../domain/projects';
import {DEFAULT_REPORT_SELECTION} from '../../domain/reportOptions';
import {parseRow} from '../../domain/rowSchemas';
import {slateFieldSchemas} from '../../domain/slateSchema';
import {intl} from '../../i18n/intl';
import {createFontLibrary} from '../../reports/pdf/fontLibrary';
import {planReport} from '../../reports/planReport';
import {renderReportFile} from '../../reports/renderReportFile';
import {createReportSource} from '../../reports/reportSource';
import {createCipher, generateDataKey} from '../../sync/cipher';
import {
  buildCamera,
  buildDay,
  buildProject,
  buildRoll,
  buildTake,
} from '../testing/builders';

/** Bytes cross the context's boundary as base64, as they cross the native one. */
const probe = {
  async createPdf(
    notes: string,
    logo: string,
    readFont: (fileName: string) => string,
  ): Promise<string[]> {
    const source = createReportSource(buildProject(), {
      cameras: keyBy([buildCamera()], 'id'),
      rolls: keyBy([buildRoll()], 'id'),
      days: keyBy([buildDay()], 'id'),
      lenses: {},
      filters: {},
      luts: {},
      crew: {},
    });
    const takes = [buildTake({notes})];
    const {files} = planReport(source, takes, DEFAULT_REPORT_SELECTION, [
      'pdf',
    ]);
    const resources = {
      fonts: createFontLibrary(async name => fromBase64(readFont(name))),
      logoJpeg: await convertToLogoJpeg(fromBase64(logo)),
      createdAt: 0,
    };
    return Promise.all(
      files.map(async file =>
        toBase64(await renderReportFile(file, resources)),
      ),
    );
  },
  isTakeValid: (iso: unknown): boolean =>
    parseRow('takes', {...buildTake(), iso}) !== null,
  isTakeNumberValid: (text: string): boolean =>
    slateFieldSchemas.takeNumber.isValidSync(text),
  encryptAndDecryptRow(notes: string): {ciphertext: string; notes: string} {
    const cipher = createCipher(generateDataKey());
    const ciphertext = cipher.encrypt(buildTake({notes}));
    return {
      ciphertext,
      notes: cipher.decrypt<{notes: string}>(ciphertext).notes,
    };
  },
  formatTakeCount: (count: number): string =>
    intl.formatMessage(
      {
        id: 'takeCount',
        defaultMessage: '{count, plural, one {# take} other {# takes}}',
      },
      {count},
    ),
  getPaperSize: (locale: string): string =>
    getRegionalSettings(locale).paperSize,
  convertLogo: async (image: string): Promise<string> =>
    toBase64(await convertToLogoJpeg(fromBase64(image))),
};

Object.assign(globalThis, {probe});
