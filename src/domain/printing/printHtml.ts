import { getDrawingSize, PAPER_POINT_SIZES } from './paper';
import type { PrintJob } from './printJob';
import { drawPage, layOutPages, MAX_PAGE_COUNT } from './printPages';
import type { Shape } from './shapes';

// WebKit prints 1.25 CSS pixels per point and Chromium 1.33, so a length in px or mm differs between iOS
// and Android. A page is sized only by the paper's width and its own viewBox.
const PAGE_STYLES = `
:root { color-scheme: only light; }
body { margin: 0; font-family: 'Helvetica Neue', Roboto, Arial, sans-serif; }
section + section { page-break-before: always; break-before: page; }
svg { display: block; width: 100%; height: auto; stroke-linejoin: round; }
text { white-space: pre; text-rendering: geometricPrecision; }`;

/** For element content only. No user text is written into an attribute. */
function escapeText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function serializeShape(shape: Shape): string {
  if (shape.kind === 'path') {
    return `<path d="${shape.d}" fill="${shape.fill}" stroke="${shape.stroke}" stroke-width="${shape.strokeWidth}"/>`;
  }
  const position = `x="${shape.x}" y="${shape.y}" text-anchor="${shape.textAnchor}"`;
  const style = `font-size="${shape.fontSize}" font-weight="${shape.fontWeight}" fill="${shape.fill}"`;
  return `<text ${position} ${style}>${escapeText(shape.text)}</text>`;
}

/** Returns a self-contained document with one SVG drawing per page. */
export function createPrintHtml(job: PrintJob): string {
  const pages = layOutPages(job);
  if (pages.length > MAX_PAGE_COUNT) {
    throw new RangeError(`page count ${pages.length} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`);
  }

  const paperSize = PAPER_POINT_SIZES[job.options.paperFormat];
  const { width, height } = getDrawingSize(job.options.paperFormat);
  const sections = pages.map((_, pageIndex) => {
    const elements = drawPage(job, pages, pageIndex).map(serializeShape).join('');
    return `<section><svg viewBox="0 0 ${width} ${height}">${elements}</svg></section>`;
  });

  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeText(job.text.title)}</title>`,
    `<style>@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }${PAGE_STYLES}</style>`,
    `</head><body>${sections.join('')}</body></html>`,
  ].join('\n');
}
