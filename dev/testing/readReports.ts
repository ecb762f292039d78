/** Reads report files back with tools that share no code with the writers. */
import {execFileSync} from 'node:child_process';
import {parse} from 'csv-parse/sync';

const PIXELS_PER_POINT = 2;
const DARK_THRESHOLD = 160;

/** In points, from the top left of the page. */
export interface PdfBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PdfWord extends PdfBox {
  text: string;
}

export interface PdfPage {
  width: number;
  height: number;
  words: PdfWord[];
}

const runPoppler = (tool: string, args: string[], pdf: Uint8Array): Buffer =>
  execFileSync(tool, args, {input: pdf, maxBuffer: 64 * 1024 * 1024});

export const readCsv = (bytes: Uint8Array): Record<string, string>[] =>
  parse(Buffer.from(bytes), {bom: true, columns: true});

/** One string a page, with each table row on one line and spaces collapsed. */
export const readPdfTexts = (pdf: Uint8Array): string[] =>
  runPoppler('pdftotext', ['-layout', '-', '-'], pdf)
    .toString()
    .replace(/ +/g, ' ')
    .split('\f')
    .slice(0, -1);

export const readPdfPages = (pdf: Uint8Array): PdfPage[] =>
  runPoppler('pdftotext', ['-bbox', '-', '-'], pdf)
    .toString()
    .split('<page ')
    .slice(1)
    .map(page => ({
      width: Number(/width="(.+?)"/.exec(page)?.[1]),
      height: Number(/height="(.+?)"/.exec(page)?.[1]),
      words: Array.from(
        page.matchAll(
          /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g,
        ),
        ([, left, top, right, bottom, text = '']) => ({
          left: Number(left),
          top: Number(top),
          right: Number(right),
          bottom: Number(bottom),
          text,
        }),
      ),
    }));

/** Rasterises `box` of the first page in greyscale, one byte a pixel. */
export const rasterizeBox = (pdf: Uint8Array, box: PdfBox): number[] => {
  const toPixels = (points: number) => Math.round(points * PIXELS_PER_POINT);
  const width = toPixels(box.right - box.left);
  const height = toPixels(box.bottom - box.top);
  const args = `-gray -singlefile -r ${72 * PIXELS_PER_POINT} -x ${toPixels(box.left)} -y ${toPixels(box.top)} -W ${width} -H ${height} -`;
  const image = runPoppler('pdftoppm', args.split(' '), pdf);
  return [...image.subarray(-width * height)];
};

export const countDarkPixels = (pdf: Uint8Array, box: PdfBox): number =>
  rasterizeBox(pdf, box).filter(value => value < DARK_THRESHOLD).length;
