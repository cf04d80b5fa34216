import type { FormatProblem } from '@/domain/formats/formatError';
import { i18n } from '@/i18n';

import { describeProblem } from './describeProblem';

test.each<[FormatProblem, string]>([
  [{ type: 'chartFileTooLarge' }, '8 MB'],
  [{ type: 'manifestTooLarge' }, '32 MB'],
  [{ type: 'backupTooLarge' }, '512 MB'],
  [{ type: 'tooManyEntries', entryCount: 20_001 }, '20,000 files at most, and this one has 20,001'],
  [{ type: 'foldersTooDeep' }, '50 deep'],
  [{ type: 'invalidPaletteSize', colorCount: 33 }, '1 to 32'],
])('the message of %j names the limit', (problem, expectedText) => {
  expect(describeProblem(i18n.t, problem)).toContain(expectedText);
});

test('interpolation syntax in an entry name stays text', () => {
  const entryName = '$t(common.done) {{maxWidth}} $&';

  expect(describeProblem(i18n.t, { type: 'missingEntry', entryName })).toContain(`“${entryName}”`);
});
