import type { TFunction } from 'i18next';

import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH, MAX_PALETTE_SIZE } from '@/domain/chart/chart';
import type { FormatProblem } from '@/domain/formats/formatError';
import { FILE_LIMITS } from '@/domain/formats/limits';
import { MAX_FOLDER_DEPTH } from '@/domain/library/library';

const LIMITS = {
  ...FILE_LIMITS,
  maxWidth: MAX_CHART_WIDTH,
  maxHeight: MAX_CHART_HEIGHT,
  maxColorCount: MAX_PALETTE_SIZE,
  maxFolderDepth: MAX_FOLDER_DEPTH,
};

export function describeProblem(t: TFunction, problem: FormatProblem): string {
  return t(`storage.problems.${problem.type}`, { ...LIMITS, ...problem });
}

export function getProblemTitle(t: TFunction, problem: FormatProblem): string {
  return problem.type === 'unreadable' ? t('storage.import.unreadableFile') : t('storage.import.invalidFile');
}
