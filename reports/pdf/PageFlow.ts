import {utf8fromString} from '@exodus/bytes/utf8.js';
import {PDFName} from '@cantoo/pdf-lib';
import type {PDFDocument, PDFRef} from '@cantoo/pdf-lib';
import type {PaperSize} from '../../domain/rows';
import {PageCanvas} from './PageCanvas';
import {MARGINS, PAGE_SIZES} from './theme';

/** Draws the footer of one page, once the page count is known. */
export type FooterPainter = (canvas: PageCanvas, pageLabel: string) => void;

interface FinishedPage {
  contentRef: PDFRef;
  drawFooter: FooterPainter;
}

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

  /** Not compressed: deflate would double the time of a report. */
  private registerContent(canvas: PageCanvas): PDFRef {
    const {context} = this.document;
    return context.register(
      context.stream(utf8fromString(canvas.getContent())),
    );
  }
}
