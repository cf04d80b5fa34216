import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart, setChartLocked } from '@/actions/storage/charts';
import { goToRow } from '@/actions/tracker/positionChanges';
import { createChart } from '@/domain/chart/chart';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { seedStorage } from '@dev/scenarios/seedStorage';
import { tapCell } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { decodePng, getNearestColorLetter } from '@dev/testing/pngPixels';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';
import { addSingleCellChart, listThumbnailFiles } from '@dev/testing/thumbnailSession';
import { addTrackedChart } from '@dev/testing/trackerFixtures';

import { ChartOverview } from './ChartOverview';

let services: MemoryServices;

beforeEach(() => {
  services = createMemoryServices();
});

async function showLibrary(): Promise<void> {
  await renderApp(services);
  await advanceTime(100);
}

async function showLibraryWith(addData: (runtime: Runtime) => unknown): Promise<void> {
  await seedStorage(services, addData);
  await showLibrary();
}

function getTileUri(): string {
  return screen.getByTestId('thumbnail-tile').props.source[0].uri;
}

function readTileColor(): string {
  const image = decodePng(services.documentFileStore.getBytes(getTileUri()));
  return getNearestColorLetter(image, image.width / 2, 50);
}

function failTileDecoding(): void {
  fireEvent(screen.getByTestId('thumbnail-tile'), 'error', { nativeEvent: { error: 'invalid PNG' } });
}

describe('chart', () => {
  test('shows the edit on return from the Editor', async () => {
    await showLibraryWith(addSingleCellChart);
    await pressButton('Band');

    await tapCell({ width: 1, height: 1 }, { rowIndex: 0, columnIndex: 0 });
    await pressButton('Back');

    expect(readTileColor()).toBe('B');
  });

  test('an unreadable thumbnail is regenerated behind a skeleton', async () => {
    const chartId = await seedStorage(services, addSingleCellChart);
    await services.documentFileStore.writeFile(`thumbnails/${chartId}.tile.1.png`, 'not a PNG');
    await showLibrary();

    failTileDecoding();
    expect(screen.getByTestId('thumbnail-tile-loading')).toBeOnTheScreen();

    await advanceTime(100);
    expect(readTileColor()).toBe('A');
  });

  test('a thumbnail that is unreadable twice is replaced by a placeholder', async () => {
    await showLibraryWith(addSingleCellChart);

    failTileDecoding();
    await advanceTime(100);
    failTileDecoding();
    await advanceTime(1000);

    expect(screen.getByTestId('thumbnail-tile-failed')).toBeOnTheScreen();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with locked %p has %i lock badges', async (locked, expectedCount) => {
    await showLibraryWith((runtime) => setChartLocked(runtime, addSingleCellChart(runtime), locked));

    expect(screen.queryAllByLabelText('Locked')).toHaveLength(expectedCount);
  });

  test('with a damaged file has a badge, and sends no crash report', async () => {
    const chartId = await seedStorage(services, addSingleCellChart);
    await services.documentFileStore.writeFile(`charts/${chartId}.bandchart`, '{');

    await showLibrary();

    expect(screen.getByLabelText('Damaged')).toBeOnTheScreen();
    expect(services.crashReporter.calls).toEqual([]);
  });
});

test.each([
  [0, 0],
  [2, 2],
  [5, 3],
])('a folder of %i charts fans out %i bands', async (chartCount, expectedCount) => {
  await showLibraryWith((runtime) => {
    const folderId = createFolder(runtime, { name: 'Belts', parentId: null }).id;
    for (let index = 0; index < chartCount; index++) {
      addChart(runtime, { name: `Belt ${index}`, folderId, chart: createChartFromRows(['AB']) });
    }
  });

  const folder = within(screen.getByRole('button', { name: 'Belts' }));
  expect(folder.queryAllByTestId('thumbnail-strip')).toHaveLength(expectedCount);
});

describe('project', () => {
  test('is rendered again only when the Editor no longer covers the library', async () => {
    const listOverviewFiles = async () =>
      (await listThumbnailFiles(services)).filter((fileName) => fileName.includes('.overview.'));
    await showLibraryWith((runtime) =>
      createProject(runtime, { name: 'Gift', folderId: null, chartIds: [addSingleCellChart(runtime)] }),
    );
    await pressButton('Band');

    await tapCell({ width: 1, height: 1 }, { rowIndex: 0, columnIndex: 0 });
    await advanceTime(1000);
    expect(await listOverviewFiles()).toHaveLength(0);

    await pressButton('Back');
    expect(await listOverviewFiles()).toHaveLength(1);
  });

  test.each([
    ['topDown', 0.25],
    ['bottomUp', 0.75],
  ])('on row 3 of 10, %s, has its line at %p of the height', async (rowDirection, expectedRatio) => {
    await showLibraryWith((runtime) => {
      const chart = { ...createChart({ width: 4, height: 10 }, 'pickup'), rowDirection };
      goToRow(runtime, addTrackedChart(runtime, chart), 3);
    });

    const line = StyleSheet.flatten(screen.getByTestId('progress-line').props.style);
    const overviewHeight = screen.UNSAFE_getByType(ChartOverview).props.height;
    expect((line.top + line.height / 2) / overviewHeight).toBeCloseTo(expectedRatio);
  });

  test('with no charts shows a bare warp', async () => {
    await showLibraryWith((runtime) =>
      createProject(runtime, { name: 'Gift', folderId: null, chartIds: [] }),
    );

    expect(screen.getByTestId('empty-warp')).toBeOnTheScreen();
  });
});

test('the New chart sheet shows a different woven sample for each structure', async () => {
  await showLibrary();

  await pressButton('New chart');
  await advanceTime(100);

  const uris = screen.getAllByTestId('weave-type-sample').map((image) => image.props.source[0].uri);
  expect(new Set(uris).size).toBe(6);
});
