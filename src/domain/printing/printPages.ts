import type { NumberRange } from '@/domain/chart/rowNumbers';

import { layOutChartPages } from './chartPages';
import { layOutCountPages } from './countPages';
import { drawPageFrame, getBodyRect } from './pageFrame';
import type { PrintJob, PrintPage } from './printJob';
import type { Shape } from './shapes';
import { layOutWarpPlanPages } from './warpPlanPages';

export const MAX_PAGE_COUNT = 60;

export function layOutPages(job: PrintJob): PrintPage[] {
  const body = getBodyRect(job);
  return [
    ...layOutChartPages(job, body),
    ...(job.options.hasRowCounts ? layOutCountPages(job, body) : []),
    ...(job.options.hasWarpPlan ? layOutWarpPlanPages(job, body) : []),
  ];
}

export function drawPage(job: PrintJob, pages: readonly PrintPage[], pageIndex: number): Shape[] {
  const page = pages[pageIndex];
  const pageLabel = job.text.formatPageNumber(pageIndex + 1, pages.length);
  return [...drawPageFrame(job, page.caption, pageLabel), ...page.drawBody()];
}

/** Returns the longest leading part of the job's row range that fits `MAX_PAGE_COUNT` pages. */
export function findPrintableRowRange(job: PrintJob): NumberRange {
  const { firstNumber, lastNumber } = job.options.rowRange;
  let lowerBound = firstNumber;
  let upperBound = lastNumber;
  while (lowerBound < upperBound) {
    const rowRange = { firstNumber, lastNumber: Math.ceil((lowerBound + upperBound) / 2) };
    const pages = layOutPages({ ...job, options: { ...job.options, rowRange } });
    if (pages.length <= MAX_PAGE_COUNT) lowerBound = rowRange.lastNumber;
    else upperBound = rowRange.lastNumber - 1;
  }
  return { firstNumber, lastNumber: lowerBound };
}
