import type { TFunction } from 'i18next';

import type { Chart } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { getWeftColors } from '@/domain/weaving/warpEnds';
import {
  calculateWarpPlan,
  convertToYarnUnit,
  getEndsPerColumn,
  roundUpLength,
  type WarpPlan,
} from '@/domain/weaving/warpPlan';
import type { Figure, WarpPlanDisplay } from '@/domain/weaving/warpPlanDisplay';
import {
  WARP_PLAN_FIELD_PAIRS,
  type LengthUnit,
  type WarpPlanField,
  type WarpPlanInputs,
} from '@/domain/weaving/warpPlanInputs';
import { getEffectiveWeaveType, getWeaveStructure } from '@/domain/weaving/weaveStructure';
import { findExcessColors } from '@/domain/weaving/weavingCheck';

export function getFieldUnitLabel(t: TFunction, field: WarpPlanField, unit: LengthUnit): string {
  switch (field) {
    case 'finishedLength':
    case 'loomWasteLength':
      return t(`weaving.plan.units.${unit}.symbol`);
    case 'endsPerUnit':
      return t(`weaving.plan.units.${unit}.threadDensity`);
    case 'rowsPerUnit':
      return t(`weaving.plan.units.${unit}.rowDensity`);
    case 'takeUpPercent':
    case 'shrinkagePercent':
      return t('weaving.plan.percentSymbol');
  }
}

function describeResults(t: TFunction, plan: WarpPlan, unit: LengthUnit): Figure[] {
  const formatLength = (value: number): string =>
    t('weaving.plan.quantity', { value, unitLabel: t(`weaving.plan.units.${unit}.symbol`) });

  return [
    { label: t('weaving.plan.bandWidth'), value: formatLength(plan.bandWidth) },
    { label: t('weaving.plan.warpLength'), value: formatLength(roundUpLength(plan.warpLength)) },
    { label: t('weaving.plan.rows'), value: t('weaving.plan.number', { value: plan.rowCount }) },
    { label: t('weaving.plan.repeats'), value: t('weaving.plan.number', { value: plan.repeatCount }) },
  ];
}

function describeThreading(t: TFunction, chart: Chart, inputs: WarpPlanInputs): string {
  const { patternSource } = getWeaveStructure(chart);
  const count = getEndsPerColumn(chart, inputs);
  if (patternSource === 'warp' && count === 3)
    return t('weaving.plan.assumptions.threading.groundAndPattern');
  return t(`weaving.plan.assumptions.threading.${patternSource}`, { count });
}

function describeAssumptions(t: TFunction, chart: Chart, inputs: WarpPlanInputs): string[] {
  const weftNames = getWeftColors(chart).map((paletteIndex) => getColorName(chart.palette[paletteIndex]));

  return [
    ...(getEffectiveWeaveType(chart) === chart.weaveType ? [] : [t('weaving.check.inklePickUp')]),
    describeThreading(t, chart, inputs),
    t('weaving.plan.assumptions.heddles'),
    t('weaving.plan.assumptions.densities'),
    t('weaving.plan.assumptions.lengths'),
    t('weaving.plan.assumptions.startingValues'),
    t('weaving.plan.assumptions.weft'),
    ...(weftNames.length === 0
      ? []
      : [t('weaving.plan.assumptions.patternWeft', { colors: weftNames.join(', ') })]),
  ];
}

function describeExcessColors(t: TFunction, chart: Chart): string | null {
  const findings = findExcessColors(chart);
  if (findings.length === 0) return null;
  return t('weaving.plan.excessColors', {
    count: findings.length,
    column: findings[0].region.columnIndex + 1,
  });
}

export function describeWarpPlan(t: TFunction, chart: Chart, inputs: WarpPlanInputs): WarpPlanDisplay {
  const { unit } = inputs;
  const plan = calculateWarpPlan(chart, inputs);

  return {
    title: t('weaving.plan.title'),
    headings: t('weaving.plan.headings', { returnObjects: true }),
    warning: describeExcessColors(t, chart),
    warpEnds: plan.warpEnds,
    shedLabels:
      chart.weaveType === 'inkle'
        ? [t('weaving.plan.sheds.heddled'), t('weaving.plan.sheds.open')]
        : [t('weaving.plan.sheds.first'), t('weaving.plan.sheds.second')],
    totals: [
      { label: t('weaving.plan.threads'), value: t('weaving.plan.number', { value: plan.warpEnds.length }) },
      { label: t('weaving.plan.heddles'), value: t('weaving.plan.number', { value: plan.heddleCount }) },
      { label: t('weaving.plan.colors'), value: t('weaving.plan.number', { value: plan.yarns.length }) },
    ],
    inputs: WARP_PLAN_FIELD_PAIRS.flat().map((field) => ({
      label: t(`weaving.plan.fields.${field}`),
      value: t('weaving.plan.quantity', {
        value: inputs[field],
        unitLabel: getFieldUnitLabel(t, field, unit),
      }),
    })),
    results: describeResults(t, plan, unit),
    yarns: plan.yarns.map(({ paletteIndex, warpEndCount, yarnLength }) => ({
      paletteIndex,
      name: getColorName(chart.palette[paletteIndex]),
      threadCount: t('weaving.plan.threadCount', { count: warpEndCount }),
      length: t('weaving.plan.quantity', {
        value: roundUpLength(convertToYarnUnit(yarnLength, unit)),
        unitLabel: t(`weaving.plan.units.${unit}.yarnSymbol`),
      }),
    })),
    assumptions: describeAssumptions(t, chart, inputs),
  };
}
