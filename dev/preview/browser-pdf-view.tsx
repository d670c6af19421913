import type * as PdfJs from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type UIEvent,
} from 'react';

import type { PdfViewProps } from '@/services/pdf-view';

const RENDERER_URL = '/pdfjs';
const PAGE_GAP = 8;

let rendererLoading: Promise<typeof PdfJs> | undefined;

function loadRenderer(): Promise<typeof PdfJs> {
  rendererLoading ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = `${RENDERER_URL}/pdf.min.mjs`;
    script.onload = () => resolve(Reflect.get(globalThis, 'pdfjsLib'));
    script.onerror = reject;
    document.head.append(script);
  });
  return rendererLoading;
}

async function loadPages(url: string, password: string | null): Promise<PdfJs.PDFPageProxy[]> {
  const renderer = await loadRenderer();
  renderer.GlobalWorkerOptions.workerSrc = `${RENDERER_URL}/pdf.worker.min.mjs`;
  const pdf = await renderer.getDocument({
    url,
    password: password ?? undefined,
    standardFontDataUrl: `${RENDERER_URL}/standard_fonts/`,
    wasmUrl: `${RENDERER_URL}/wasm/`,
  }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws its page when it first comes into view. */
function PageCanvas({ page }: { page: PdfJs.PDFPageProxy }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const observer = new IntersectionObserver(async ([entry]) => {
      if (!entry?.isIntersecting) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: (canvas.clientWidth * devicePixelRatio) / width });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvas.dataset.rendered = 'true';
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, width]);

  const style = { flex: 'none', width: '100%', aspectRatio: width / height, background: 'white' };
  return <canvas ref={canvasRef} style={style} />;
}

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const { uri, password, backgroundColor } = props;
  const [pages, setPages] = useState<PdfJs.PDFPageProxy[]>([]);

  const handleLoad = useEffectEvent((loadedPages: PdfJs.PDFPageProxy[]) => {
    setPages(loadedPages);
    props.onLoad(loadedPages.length);
  });
  const handleError = useEffectEvent((error: Error) => {
    props.onError(error.name === 'PasswordException' ? 'password_required' : 'unreadable');
  });

  useEffect(() => {
    loadPages(uri, password).then(
      (loadedPages) => handleLoad(loadedPages),
      (error) => handleError(error),
    );
  }, [uri, password]);

  function reportPage({ currentTarget: scroller }: UIEvent<HTMLDivElement>): void {
    const progress = scroller.scrollTop / (scroller.scrollHeight - scroller.clientHeight);
    props.onPageChange(1 + Math.round(progress * (pages.length - 1)));
  }

  return (
    <div
      onScroll={reportPage}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        gap: PAGE_GAP,
        overflowY: 'auto',
        backgroundColor,
      }}
    >
      {pages.map((page) => (
        <PageCanvas key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}
