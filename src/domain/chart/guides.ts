import type { Chart } from './chart';

/** Returns the x coordinate, in cells, of each guideline. The chart's outer edges have none. */
export function getGuidePositions({ guides, width }: Pick<Chart, 'guides' | 'width'>): number[] {
  if (!guides.enabled) return [];
  const positions: number[] = [];
  for (let position = guides.offset; position < width; position += guides.spacing) {
    if (position > 0) positions.push(position);
  }
  return positions;
}
