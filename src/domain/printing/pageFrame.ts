import type { Point, Rect } from '@/domain/canvas/geometry';
import { getColorName } from '@/domain/chart/colorName';

import { drawSwatches } from './colorCells';
import { getDrawingSize } from './paper';
import type { PrintJob } from './printJob';
import { createDivider, createText, INK_COLORS, type Shape, type TextStyle } from './shapes';
import { getPrintedColors } from './symbols';
import { createFittedText, estimateTextWidth } from './textLayout';

interface KeyEntry extends Point {
  readonly paletteIndex: number;
}

const PAGE_MARGIN = 120;
const TITLE_BASELINE = 160;
const SUBTITLE_BASELINE = 208;
const KEY_TOP = 238;
const KEY_SWATCH_SIZE = 48;
const KEY_TEXT_OFFSET = 62;
const KEY_ENTRY_GAP = 40;
const KEY_LINE_HEIGHT = 66;
const BODY_GAP = 26;
const FOOTER_HEIGHT = 56;
const FOOTER_DESCENT = 10;

const TITLE_STYLE: TextStyle = { fontSize: 56, fontWeight: 'bold' };
const SUBTITLE_STYLE: TextStyle = { fontSize: 28, fill: INK_COLORS.mutedText };
const CAPTION_STYLE: TextStyle = { fontSize: 28, fontWeight: 'bold', textAnchor: 'end' };
const COLOR_NAME_STYLE: TextStyle = { fontSize: 26, fontWeight: 'bold' };
const HEX_STYLE: TextStyle = { fontSize: 21, fill: INK_COLORS.mutedText };
const FOOTER_STYLE: TextStyle = { fontSize: 25, fill: INK_COLORS.mutedText };

function getContentWidth({ options }: PrintJob): number {
  return getDrawingSize(options.paperFormat).width - 2 * PAGE_MARGIN;
}

function layOutColorKey(job: PrintJob): KeyEntry[] {
  const right = PAGE_MARGIN + getContentWidth(job);
  const entries: KeyEntry[] = [];
  let origin: Point = { x: PAGE_MARGIN, y: KEY_TOP };

  for (const paletteIndex of getPrintedColors(job.chart)) {
    const color = job.chart.palette[paletteIndex];
    const nameWidth = estimateTextWidth(getColorName(color), COLOR_NAME_STYLE.fontSize);
    const width = KEY_TEXT_OFFSET + Math.max(nameWidth, estimateTextWidth(color.hex, HEX_STYLE.fontSize));
    if (origin.x + width > right) origin = { x: PAGE_MARGIN, y: origin.y + KEY_LINE_HEIGHT };
    entries.push({ ...origin, paletteIndex });
    origin = { x: origin.x + width + KEY_ENTRY_GAP, y: origin.y };
  }
  return entries;
}

function drawColorKey(job: PrintJob): Shape[] {
  const entries = layOutColorKey(job);
  const labels = entries.flatMap(({ x, y, paletteIndex }) => {
    const color = job.chart.palette[paletteIndex];
    return [
      createText(getColorName(color), { x: x + KEY_TEXT_OFFSET, y: y + 20 }, COLOR_NAME_STYLE),
      createText(color.hex, { x: x + KEY_TEXT_OFFSET, y: y + KEY_SWATCH_SIZE }, HEX_STYLE),
    ];
  });
  return [...drawSwatches(job, entries, KEY_SWATCH_SIZE), ...labels];
}

/** Returns the area between the color key and the footer. It is the same on every page of `job`. */
export function getBodyRect(job: PrintJob): Rect {
  const top = Math.max(...layOutColorKey(job).map(({ y }) => y)) + KEY_LINE_HEIGHT + BODY_GAP;
  const bottom = getDrawingSize(job.options.paperFormat).height - FOOTER_HEIGHT;
  return { x: PAGE_MARGIN, y: top, width: getContentWidth(job), height: bottom - top };
}

/** Draws what every page repeats, so that a single page is usable at the loom. */
export function drawPageFrame(job: PrintJob, caption: string, pageLabel: string): Shape[] {
  const { title, subtitle, footer } = job.text;
  const { x: left, y: bodyTop, width, height } = getBodyRect(job);
  const right = left + width;
  const footerBaseline = bodyTop + height + FOOTER_HEIGHT - FOOTER_DESCENT;

  return [
    createFittedText(title, { x: left, y: TITLE_BASELINE }, TITLE_STYLE, width),
    createText(subtitle, { x: left, y: SUBTITLE_BASELINE }, SUBTITLE_STYLE),
    createText(caption, { x: right, y: SUBTITLE_BASELINE }, CAPTION_STYLE),
    ...drawColorKey(job),
    createDivider({ x: left, y: bodyTop - BODY_GAP }, width),
    createText(footer, { x: left, y: footerBaseline }, FOOTER_STYLE),
    createText(pageLabel, { x: right, y: footerBaseline }, { ...FOOTER_STYLE, textAnchor: 'end' }),
  ];
}
