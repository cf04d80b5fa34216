/** SkSL that reads the chart. Positions are in cells, from the top left corner of row index 0. */
export const CELL_SAMPLING_SOURCE = `
uniform shader colorImage;   // Displayed colors, one pixel per cell.
uniform shader groundImage;  // The warp color under a supplementary weft, one pixel per column.
uniform float2 chartSize;    // Columns and rows.

const int MAX_AVERAGED_CELLS = 10;  // Per axis.

// Rows wrap, because the band repeats the chart.
float3 getCellColor(float2 cell) {
  return colorImage.eval(float2(cell.x + 0.5, mod(cell.y + 0.5, chartSize.y))).rgb;
}

float3 getGroundColor(float columnIndex) {
  return groundImage.eval(float2(columnIndex + 0.5, 0.5)).rgb;
}

bool isSameColor(float3 first, float3 second) {
  return distance(first, second) < 0.5 / 255.0;
}

// Averages the cells under one pixel, weighted by area, so that no row falls between two samples.
float3 averageCells(float2 position, float2 pixelSize) {
  float2 start = position - pixelSize / 2.0;
  float2 end = position + pixelSize / 2.0;
  float4 weightedSum = float4(0.0);
  for (int rowOffset = 0; rowOffset < MAX_AVERAGED_CELLS; rowOffset++) {
    if (floor(start.y) + float(rowOffset) >= end.y) break;
    for (int columnOffset = 0; columnOffset < MAX_AVERAGED_CELLS; columnOffset++) {
      float2 cell = floor(start) + float2(columnOffset, rowOffset);
      if (cell.x >= end.x) break;
      float2 overlap = min(end, cell + 1.0) - max(start, cell);
      weightedSum += float4(getCellColor(cell), 1.0) * (overlap.x * overlap.y);
    }
  }
  return weightedSum.rgb / weightedSum.a;
}
`;
