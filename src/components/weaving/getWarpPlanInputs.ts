import { getLocales } from 'expo-localization';

import type { Chart } from '@/domain/chart/chart';
import { DEFAULT_WARP_PLAN_INPUTS, type WarpPlanInputs } from '@/domain/weaving/warpPlanInputs';

/** Returns the chart's stored inputs, or else the defaults in the unit of the device's region. */
export function getWarpPlanInputs(chart: Chart): WarpPlanInputs {
  if (chart.warpPlanInputs) return chart.warpPlanInputs;
  return DEFAULT_WARP_PLAN_INPUTS[getLocales()[0].regionCode === 'US' ? 'inch' : 'centimeter'];
}
