import type { NumberRange } from '@/domain/chart/rowNumbers';

export function countNumbers({ firstNumber, lastNumber }: NumberRange): number {
  return lastNumber - firstNumber + 1;
}

export function listNumbers(range: NumberRange): number[] {
  return Array.from({ length: countNumbers(range) }, (_, offset) => range.firstNumber + offset);
}

/** Splits `range` into consecutive parts of `partSize` numbers. The last part can be shorter. */
export function splitNumberRange(range: NumberRange, partSize: number): NumberRange[] {
  return Array.from({ length: Math.ceil(countNumbers(range) / partSize) }, (_, partIndex) => {
    const firstNumber = range.firstNumber + partIndex * partSize;
    return { firstNumber, lastNumber: Math.min(firstNumber + partSize - 1, range.lastNumber) };
  });
}

/** Returns the part size that splits `itemCount` items evenly into the fewest parts of at most `maxPartSize`. */
export function getEvenPartSize(itemCount: number, maxPartSize: number): number {
  const partCount = Math.ceil(itemCount / Math.max(1, Math.floor(maxPartSize)));
  return Math.ceil(itemCount / partCount);
}
