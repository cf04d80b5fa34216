import type { TFunction } from 'i18next';

import { ChartSizeError, MAX_CHART_HEIGHT, MAX_CHART_WIDTH, MAX_PALETTE_SIZE } from '@/domain/chart/chart';
import { PaletteSizeError } from '@/domain/colors/paletteEdits';
import { WidthMismatchError } from '@/domain/combine/combineCharts';

/** Translated text that says why an operation is impossible and what to do. */
export interface Refusal {
  title: string;
  message: string;
}

type Outcome<Value> = { value: Value; refusal?: undefined } | { value?: undefined; refusal: Refusal };

function describeSizeRefusal(t: TFunction, { size: { width, height } }: ChartSizeError): Refusal {
  if (width < 1) return t('chartTools.refusals.noColumns', { returnObjects: true });
  if (height < 1) return t('chartTools.refusals.noRows', { returnObjects: true });
  if (width > MAX_CHART_WIDTH) {
    const values = { width, max: MAX_CHART_WIDTH, excessCount: width - MAX_CHART_WIDTH };
    return t('chartTools.refusals.tooWide', { returnObjects: true, ...values });
  }
  const values = { height, max: MAX_CHART_HEIGHT, excessCount: height - MAX_CHART_HEIGHT };
  return t('chartTools.refusals.tooTall', { returnObjects: true, ...values });
}

export function describePaletteRefusal(t: TFunction, colorCount: number): Refusal {
  return t('chartTools.refusals.tooManyColors', { returnObjects: true, colorCount, max: MAX_PALETTE_SIZE });
}

/** Returns null if `error` is not a refusal by the domain. */
export function describeRefusal(t: TFunction, error: unknown): Refusal | null {
  if (error instanceof ChartSizeError) return describeSizeRefusal(t, error);
  if (error instanceof PaletteSizeError) return describePaletteRefusal(t, error.colorCount);
  if (error instanceof WidthMismatchError) {
    const { firstWidth, secondWidth } = error;
    return t('chartTools.refusals.widthMismatch', { returnObjects: true, firstWidth, secondWidth });
  }
  return null;
}

/** For previews computed during render, where any other error reaches the error boundary. */
export function catchRefusal<Value>(t: TFunction, operation: () => Value): Outcome<Value> {
  try {
    return { value: operation() };
  } catch (error) {
    const refusal = describeRefusal(t, error);
    if (!refusal) throw error;
    return { refusal };
  }
}
