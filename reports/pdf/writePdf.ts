import {PDFDocument} from '@cantoo/pdf-lib';
import type {PDFImage} from '@cantoo/pdf-lib';
import {format} from 'date-fns/format';
import sumBy from 'lodash/sumBy';
import {joinParts} from '../../domain/joinParts';
import type {ReportProject} from '../reportSource';
import type {ProgressListener, ReportSection} from '../table';
import {LOGO_KEY} from './drawHeader';
import {drawSection} from './drawSection';
import type {FontLibrary} from './fontLibrary';
import {createGlyphSource} from './glyphSource';
import {PageFlow} from './PageFlow';

export interface PdfResources {
  fonts: FontLibrary;
  logoJpeg: Uint8Array | null;
  /** Printed in the footer, in the device's time zone. */
  createdAt: number;
}

const APP_NAME = 'Rollsheet';
/** pdf-lib yields to the event loop after serialising this many objects. */
const OBJECTS_PER_TICK = 60;

/** An unreadable logo must not block a report: the initials print in its place. */
const embedLogo = async (
  document: PDFDocument,
  logoJpeg: Uint8Array | null,
): Promise<PDFImage | null> =>
  logoJpeg && document.embedJpg(logoJpeg).catch(() => null);

export const writePdf = async (
  project: ReportProject,
  sections: readonly ReportSection[],
  {fonts, logoJpeg, createdAt}: PdfResources,
  onProgress: ProgressListener,
): Promise<Uint8Array> => {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(joinParts(project.name, sections[0]?.title));
  document.setCreator(APP_NAME);
  document.setCreationDate(new Date(createdAt));

  const glyphSource = await createGlyphSource(document, fonts);
  const logo = await embedLogo(document, logoJpeg);
  const flow = new PageFlow(document, project.paperSize);
  const creditText = `Made with ${APP_NAME}, ${format(createdAt, 'd MMM yyyy HH:mm')}`;
  const context = {flow, glyphSource, project, logo, creditText};

  const totalRowCount = sumBy(sections, ({table}) => table.rowCount);
  let drawnRowCount = 0;
  for (const section of sections) {
    const {rowCount} = section.table;
    const startRowCount = drawnRowCount;
    await drawSection(context, section, fraction =>
      onProgress((startRowCount + fraction * rowCount) / totalRowCount),
    );
    drawnRowCount += rowCount;
  }

  const embeddedFonts = glyphSource.listFonts();
  const resources = document.context.obj({
    Font: Object.fromEntries(
      embeddedFonts.map(({key, pdfFont}) => [key, pdfFont.ref]),
    ),
    XObject: logo ? {[LOGO_KEY]: logo.ref} : {},
  });
  await flow.addPages(document.context.register(resources), () =>
    onProgress(1),
  );
  // `save` would subset every font without yielding in between.
  for (const {pdfFont} of embeddedFonts) {
    await pdfFont.embed();
    await onProgress(1);
  }
  return document.save({
    addDefaultPage: false,
    updateFieldAppearances: false,
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
};
