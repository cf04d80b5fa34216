import { MAX_NAME_LENGTH, type ChartSummary, type Library } from '@/domain/library/library';
import { getAvailableName, getSiblingNames, truncateName } from '@/domain/library/names';

const SEPARATOR = ' + ';
const AVAILABLE_LENGTH = MAX_NAME_LENGTH - SEPARATOR.length;

/**
 * Returns "<first> + <second>", numbered if the folder of `first` already has it. If it is too long, each
 * name keeps at least half of the available length.
 */
export function getCombinedName(library: Library, first: ChartSummary, second: ChartSummary): string {
  const maxFirstLength = Math.max(
    AVAILABLE_LENGTH - Array.from(second.name).length,
    Math.ceil(AVAILABLE_LENGTH / 2),
  );
  const name = truncateName(first.name, maxFirstLength) + SEPARATOR + second.name;
  return getAvailableName(name, getSiblingNames(library, first.folderId, 'chart'));
}
