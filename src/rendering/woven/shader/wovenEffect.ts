import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

import { CELL_SAMPLING_SOURCE } from './cellSampling';
import { THREAD_STRUCTURES_SOURCE } from './threadStructures';
import { YARN_SHADING_SOURCE } from './yarnShading';

const MAIN_SOURCE = `
uniform float2 origin;            // The top left corner of row index 0, in canvas units.
uniform float2 cellSize;          // Canvas units.
uniform float pixelRatio;         // Pixels per canvas unit.
uniform float columnsPerSegment;

const float MIN_THREAD_SIZE = 4.0;  // Pixels. Smaller threads are drawn as flat cells.

// The weft turns at each edge on every other row, and pulls the edge inward there.
float getSelvedgeCoverage(float2 position, float threadSize) {
  float edgeDistance = min(position.x, chartSize.x - position.x) / columnsPerSegment;
  float edgeColumnIndex = position.x < chartSize.x / 2.0 ? 0.0 : chartSize.x - 1.0;
  float inset = 0.18 * pow(abs(mod(position.y + edgeColumnIndex, 2.0) - 1.0), 3.0);
  return saturate((edgeDistance - inset) * threadSize + 0.5);
}

half4 main(float2 point) {
  float2 position = (point - origin) / cellSize;
  float threadSize = min(cellSize.x * columnsPerSegment, cellSize.y) * pixelRatio;
  if (threadSize < MIN_THREAD_SIZE) {
    return half4(averageCells(position, 1.0 / (cellSize * pixelRatio)), 1.0);
  } else {
    Segment segment = findSegment(position);
    float relief = mix(0.45, 1.0, smoothstep(MIN_THREAD_SIZE, 14.0, threadSize));
    float3 color = mix(segment.color, shadeSegment(segment, threadSize), relief);
    return half4(color, 1.0) * getSelvedgeCoverage(position, threadSize);
  }
}
`;

let wovenEffect: SkRuntimeEffect | null = null;

/** Compiles the shader on the first call. */
export function getWovenEffect(): SkRuntimeEffect {
  wovenEffect ??= Skia.RuntimeEffect.Make(
    CELL_SAMPLING_SOURCE + THREAD_STRUCTURES_SOURCE + YARN_SHADING_SOURCE + MAIN_SOURCE,
  );
  if (!wovenEffect) throw new Error('Skia.RuntimeEffect.Make failed for the woven shader');
  return wovenEffect;
}
