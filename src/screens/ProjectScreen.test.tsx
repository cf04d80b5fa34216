import { screen } from '@testing-library/react-native';

import { addProjectCharts, removeProjectChart } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import { goToRow } from '@/actions/tracker/positionChanges';
import { getChartPath } from '@/storage/storagePaths';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { enterText, pressButton, pressControl } from '@dev/testing/renderApp';
import { addProjectWithChart } from '@dev/testing/trackerFixtures';
import { getRowHeading, openProject, openTracker, renderTrackedLibrary } from '@dev/testing/trackerScreen';

function addTwoRowChart(runtime: Runtime, name: string): string {
  return addChart(runtime, { name, folderId: null, chart: createChartFromRows(['AB', 'BA']) }).id;
}

function getCardLabels(): string[] {
  return screen.getAllByLabelText(/^\w, Row/).map((card) => card.props.accessibilityLabel);
}

async function weaveChart(): Promise<void> {
  await pressButton('Actions for X');
  await pressButton('Weave');
}

describe('Project screen', () => {
  test('Add charts appends the chosen charts', async () => {
    await openProject({ addData: (runtime) => ['Y', 'Z'].map((name) => addTwoRowChart(runtime, name)) });

    await pressButton('Add charts');
    await pressControl('checkbox', 'Y');
    await pressControl('checkbox', 'Z');
    await pressButton('Add 2 charts');

    expect(getCardLabels()).toEqual(['X, Row 1 of 12', 'Y, Row 1 of 2', 'Z, Row 1 of 2']);
  });

  test('Move down changes the order', async () => {
    await openProject({
      addData: (runtime, { projectId }) =>
        addProjectCharts(runtime, projectId, [addTwoRowChart(runtime, 'Y')]),
    });

    await pressButton('Actions for X');
    await pressButton('Move down');

    expect(getCardLabels()).toEqual(['Y, Row 1 of 2', 'X, Row 1 of 12']);
  });

  test('removing a started chart warns about its row, then shows the empty state', async () => {
    await openProject({ addData: (runtime, target) => goToRow(runtime, target, 7) });
    await pressButton('Actions for X');
    await pressButton('Remove from project');
    expect(screen.getByText(/forget that you are on row 7/)).toBeOnTheScreen();

    await pressButton('Remove');

    expect(screen.getByText('No charts in this project')).toBeOnTheScreen();
  });

  test('Rename changes the title', async () => {
    await openProject();

    await pressButton('More');
    await pressButton('Rename');
    await enterText('Name', 'Guitar strap');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Guitar strap' })).toBeOnTheScreen();
  });

  test('Delete project returns to a library that keeps the chart', async () => {
    await openProject();

    await pressButton('More');
    await pressButton('Delete project');
    await pressButton('Delete');

    expect(screen.queryByLabelText('P1')).toBeNull();
    expect(screen.getByLabelText('X')).toBeOnTheScreen();
  });

  test('a card shows the new row after a visit to the Tracker', async () => {
    await openProject();
    await pressButton('Start X');

    await pressButton('Next');
    await pressButton('Back');

    expect(getCardLabels()).toEqual(['X, Row 2 of 12']);
  });

  test('a damaged chart opens an error instead of the Tracker', async () => {
    await openProject({
      async addData(runtime, { chartId }) {
        await flushSaves(runtime);
        await runtime.services.documentFileStore.writeFile(getChartPath(chartId), '{');
      },
    });

    await pressButton('Start X');

    expect(screen.getByRole('heading', { name: 'This chart could not be opened' })).toBeOnTheScreen();
  });
});

describe('Weave', () => {
  test('a chart in one project opens at the row of that project', async () => {
    await renderTrackedLibrary({ addData: (runtime, target) => goToRow(runtime, target, 7) });

    await weaveChart();

    expect(getRowHeading()).toHaveTextContent('Row 7 of 12');
  });

  test('a chart in several projects opens in the chosen one', async () => {
    await renderTrackedLibrary({
      addData: (runtime, { chartId }) => goToRow(runtime, addProjectWithChart(runtime, 'P2', chartId), 3),
    });

    await weaveChart();
    await pressButton('P2');

    expect(getRowHeading()).toHaveTextContent('Row 3 of 12');
  });

  test('a chart in no project gets a project with its name', async () => {
    await renderTrackedLibrary({ addData: removeProjectChart });

    await weaveChart();
    await pressButton('More');
    await pressButton('Open project');

    expect(screen.getByRole('heading', { name: 'X' })).toBeOnTheScreen();
    expect(getCardLabels()).toEqual(['X, Row 1 of 12']);
  });

  test('Edit chart and then Weave in the Editor return to the same row', async () => {
    await openTracker();
    await pressButton('Next');

    await pressButton('More');
    await pressButton('Edit chart');
    await pressButton('Weave');

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });
});

describe('Continue weaving', () => {
  test('the card is absent before any row is woven', async () => {
    await renderTrackedLibrary();

    expect(screen.queryByText('Continue weaving')).toBeNull();
  });

  test('the card opens the project that was woven last', async () => {
    await openTracker({
      addData: (runtime, { chartId }) => goToRow(runtime, addProjectWithChart(runtime, 'P2', chartId), 9),
    });
    await pressButton('Next');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton(/^Continue weaving P1/);

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });
});
