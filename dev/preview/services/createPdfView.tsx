import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {FC} from 'react';
import type {PdfViewProps} from '../../../services/PdfViewer';
import type {FakeFiles} from '../../fakes/fakeFiles';

const RENDER_SCALE = 1.5;

const renderPages = async (
  bytes: Uint8Array,
  container: HTMLElement,
  signal: AbortSignal,
): Promise<void> => {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  // pdf.js transfers the buffer to its worker, which would empty the cached file.
  const pdf = await getDocument({data: bytes.slice()}).promise;
  for (
    let pageNumber = 1;
    pageNumber <= pdf.numPages && !signal.aborted;
    pageNumber++
  ) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber} of ${pdf.numPages}`,
    });
    const canvasContext = canvas.getContext('2d');
    if (canvasContext) {
      await page.render({canvasContext, viewport}).promise;
    }
    if (!signal.aborted) {
      container.append(canvas);
    }
  }
  await pdf.destroy();
};

export const createPdfView = (files: FakeFiles): FC<PdfViewProps> =>
  function PdfView({file, onError}) {
    const containerRef = useRef<HTMLDivElement>(null);
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      const container = containerRef.current;
      const controller = new AbortController();
      if (container) {
        container.replaceChildren();
        renderPages(
          files.readCacheFile(file),
          container,
          controller.signal,
        ).catch(error => reportError(error));
      }
      return () => controller.abort();
    }, [file]);
    return <div ref={containerRef} className="pdf-view" tabIndex={0} />;
  };
