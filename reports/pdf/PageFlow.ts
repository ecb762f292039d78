import {utf8fromString} from '@exodus/bytes/utf8.js';
import {PDFName} from '@cantoo/pdf-lib';
import type {PDFDocument, PDFRef} from '@cantoo/pdf-lib';
import {zlibSync} from 'fflate';
import type {PaperSize} from '../../domain/rows';
import {PageCanvas} from './PageCanvas';
import {MARGINS, PAGE_SIZES} from './theme';

/** Draws the footer of one page, once the page count is known. */
export type FooterPainter = (canvas: PageCanvas, pageLabel: string) => void;

interface FinishedPage {
  contentRef: PDFRef;
  drawFooter: FooterPainter;
}

/**
 * Deflate doubles the time of a page and divides its size by five. That is only
 * worthwhile past this many bytes of content, which a shoot day does not reach.
 */
const MAX_UNCOMPRESSED_BYTE_COUNT = 512 * 1024;

/** The current page and the vertical position on it. */
export class PageFlow {
  readonly left = MARGINS.side;
  readonly width: number;
  readonly right: number;
  /** The lowest position that content may reach. */
  readonly bottom: number;
  canvas: PageCanvas;
  y: number = MARGINS.top;
  drawFooter: FooterPainter = () => {};

  private readonly document: PDFDocument;
  private readonly pageSize: {width: number; height: number};
  private readonly pages: FinishedPage[] = [];
  private contentByteCount = 0;

  constructor(document: PDFDocument, paperSize: PaperSize) {
    this.document = document;
    this.pageSize = PAGE_SIZES[paperSize];
    this.width = Math.floor(this.pageSize.width - 2 * MARGINS.side);
    this.right = this.left + this.width;
    this.bottom = this.pageSize.height - MARGINS.bottom;
    this.canvas = new PageCanvas(this.pageSize.height);
  }

  finishPage(): void {
    this.pages.push({
      contentRef: this.registerContent(this.canvas),
      drawFooter: this.drawFooter,
    });
    this.canvas = new PageCanvas(this.pageSize.height);
    this.y = MARGINS.top;
  }

  /** Adds the finished pages to the document, each with its footer. */
  async addPages(
    resourcesRef: PDFRef,
    onPageAdded: () => Promise<void>,
  ): Promise<void> {
    const {context, catalog} = this.document;
    const {width, height} = this.pageSize;
    for (const [index, {contentRef, drawFooter}] of this.pages.entries()) {
      const footer = new PageCanvas(height);
      drawFooter(footer, `Page ${index + 1} of ${this.pages.length}`);
      const page = context.obj({
        Type: 'Page',
        Parent: catalog.get(PDFName.of('Pages')),
        MediaBox: [0, 0, width, height],
        Resources: resourcesRef,
        Contents: [contentRef, this.registerContent(footer)],
      });
      // `PDFDocument.addPage` scans every earlier page, which is quadratic.
      catalog.Pages().pushLeafNode(context.register(page));
      await onPageAdded();
    }
  }

  private registerContent(canvas: PageCanvas): PDFRef {
    const {context} = this.document;
    const bytes = utf8fromString(canvas.getContent());
    this.contentByteCount += bytes.length;
    return context.register(
      this.contentByteCount > MAX_UNCOMPRESSED_BYTE_COUNT
        ? context.stream(zlibSync(bytes, {level: 1}), {Filter: 'FlateDecode'})
        : context.stream(bytes),
    );
  }
}
