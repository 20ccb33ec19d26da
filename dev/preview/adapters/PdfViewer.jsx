import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

const PAGE_SCALE = 1.5;

async function renderPages(uri) {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument(uri).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: PAGE_SCALE});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export default function PdfViewer({uri, onLoad, onError, style}) {
  const pagesRef = useRef(null);
  const showPages = useEffectEvent(canvases => {
    pagesRef.current.replaceChildren(...canvases);
    onLoad?.({pageCount: canvases.length});
  });
  const reportFailure = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportFailure(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <View style={style}>
      <div ref={pagesRef} className="pdf-pages" data-testid="pdf-viewer" />
    </View>
  );
}
