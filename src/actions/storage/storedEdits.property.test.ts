import fc from 'fast-check';

import { openChart } from '@/actions/editor/editorSession';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { applyRandomEdit, randomEditArbitrary } from '@dev/testing/editArbitrary';
import { launchWithFiles, relaunchRuntime } from '@dev/testing/storageHelpers';

import { addChart, loadChart } from './charts';

jest.useFakeTimers();

// The reader validates every field, so an edit that broke a rule would turn its chart into a damaged one.
test('the result of any sequence of edits loads identically after a relaunch', async () => {
  const editsArbitrary = fc.array(randomEditArbitrary, { minLength: 5, maxLength: 25 });

  await fc.assert(
    fc.asyncProperty(chartArbitrary, editsArbitrary, async (chart, edits) => {
      const runtime = await launchWithFiles();
      const chartId = addChart(runtime, { name: 'Fern', folderId: null, chart }).id;
      await openChart(runtime, chartId);
      for (const edit of edits) applyRandomEdit(runtime, edit);

      const storedChart = await loadChart(await relaunchRuntime(runtime), chartId);

      expect(storedChart).toEqual(runtime.editorStore.getState().chart);
    }),
  );
});
