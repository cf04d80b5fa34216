import { AppState } from 'react-native';

import { closeChart, openChart } from '@/actions/editor/editorSession';
import { deleteItems } from '@/actions/library/deleteItems';
import { loadChart, renameChart } from '@/actions/storage/charts';
import { launchRuntime } from '@dev/scenarios/seedStorage';
import { formatRows } from '@dev/testing/chartBuilders';
import { decodePng, getNearestColorLetter } from '@dev/testing/pngPixels';
import {
  addSingleCellChart,
  getThumbnailEntry,
  interceptThumbnailWrites,
  listThumbnailFiles,
  recolorChart,
  startThumbnailSession,
  type ThumbnailSession,
} from '@dev/testing/thumbnailSession';

import { startThumbnailUpdates } from './startThumbnailUpdates';
import { discardUnreadableThumbnail, requestThumbnail } from './thumbnailRequests';

let session: ThumbnailSession;

beforeEach(async () => {
  AppState.currentState = 'active';
  session = await startThumbnailSession();
});

afterEach(() => session.stopUpdates());

function requestTile(chartId = session.chartId): () => void {
  return requestThumbnail(session.runtime, { chartId, kind: 'tile' });
}

async function recolorAndWait(colorLetter: string, durationMs = 500): Promise<void> {
  recolorChart(session, colorLetter);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function delayNextWrite(delayMs: number): void {
  const beforeWrite = jest
    .fn()
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
  interceptThumbnailWrites(session.services, beforeWrite);
}

function setAppState(state: string): void {
  AppState.currentState = state;
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(state);
}

describe('after an edit', () => {
  test('the tile shows the edit within 500 ms', async () => {
    await recolorAndWait('C', 500);

    const image = decodePng(
      session.services.documentFileStore.getBytes(`thumbnails/${session.chartId}.tile.2.png`),
    );
    expect(getNearestColorLetter(image, image.width / 2, 50)).toBe('C');
  });

  test('edits in quick succession render once, within 500 ms of the last', async () => {
    const onWrite = jest.fn();
    interceptThumbnailWrites(session.services, onWrite);

    await recolorAndWait('B', 200);
    await recolorAndWait('C', 200);
    await recolorAndWait('D', 500);

    expect(onWrite).toHaveBeenCalledTimes(1);
    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 4 });
  });

  test('closing the chart renders without the delay', async () => {
    recolorChart(session, 'C');

    closeChart(session.runtime);
    await jest.advanceTimersByTimeAsync(1);

    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 2 });
  });

  test('a stroke postpones rendering until it ends', async () => {
    recolorChart(session, 'C');

    session.runtime.editorStore.setState({ isStrokeActive: true });
    await jest.advanceTimersByTimeAsync(5000);
    expect(await listThumbnailFiles(session.services)).toEqual([]);

    session.runtime.editorStore.setState({ isStrokeActive: false });
    await jest.advanceTimersByTimeAsync(500);
    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 2 });
  });

  test('the background postpones rendering until the app is active', async () => {
    recolorChart(session, 'C');

    setAppState('background');
    await jest.advanceTimersByTimeAsync(5000);
    expect(await listThumbnailFiles(session.services)).toEqual([]);

    setAppState('active');
    await jest.advanceTimersByTimeAsync(1);
    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 2 });
  });

  test('50 edits leave one library thumbnail file', async () => {
    for (const colorLetter of 'BC'.repeat(25)) await recolorAndWait(colorLetter);

    expect(await listThumbnailFiles(session.services)).toEqual([`${session.chartId}.tile.51.png`]);
  });

  test('a displayed overview is regenerated too', async () => {
    requestThumbnail(session.runtime, { chartId: session.chartId, kind: 'overview' });
    await jest.advanceTimersByTimeAsync(10);

    await recolorAndWait('C');

    expect(getThumbnailEntry(session, 'overview')).toMatchObject({ status: 'ready', revision: 2 });
  });

  test('the stale image is withdrawn within 500 ms even if its replacement is slow', async () => {
    await recolorAndWait('B');
    delayNextWrite(3000);

    await recolorAndWait('C', 500);

    expect(getThumbnailEntry(session)).toBeUndefined();
  });

  test('a slow render cannot replace a newer one', async () => {
    const publishedRevisions: unknown[] = [];
    session.runtime.thumbnailStore.subscribe(() =>
      publishedRevisions.push(getThumbnailEntry(session)?.revision),
    );
    delayNextWrite(3000);

    await recolorAndWait('B');
    await recolorAndWait('C', 5000);

    expect(publishedRevisions).toEqual([3]);
    expect(await listThumbnailFiles(session.services)).toEqual([`${session.chartId}.tile.3.png`]);
  });
});

describe('in the library', () => {
  test('only requested charts are rendered, in the order of their requests', async () => {
    const [firstId, , thirdId] = [1, 2, 3].map(() => addSingleCellChart(session.runtime));

    requestTile(thirdId);
    requestTile(firstId);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await listThumbnailFiles(session.services)).toEqual([
      `${thirdId}.tile.1.png`,
      `${firstId}.tile.1.png`,
    ]);
  });

  test('a request that is cancelled before it is dequeued is skipped', async () => {
    const cancelRequest = requestTile();

    cancelRequest();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await listThumbnailFiles(session.services)).toEqual([]);
  });

  test('a file that two images fail to decode is regenerated', async () => {
    await recolorAndWait('C');
    const entry = getThumbnailEntry(session);

    discardUnreadableThumbnail(session.runtime, entry);
    discardUnreadableThumbnail(session.runtime, entry);
    await jest.advanceTimersByTimeAsync(10);

    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready' });
  });

  test('renaming a chart keeps its thumbnail', async () => {
    await recolorAndWait('C');
    const entry = getThumbnailEntry(session);

    renameChart(session.runtime, session.chartId, 'Belt');
    await jest.advanceTimersByTimeAsync(1000);

    expect(getThumbnailEntry(session)).toBe(entry);
  });

  test('deleting a chart deletes its thumbnails', async () => {
    await recolorAndWait('C');

    deleteItems(session.runtime, [session.chartId]);
    await jest.advanceTimersByTimeAsync(500);

    expect(await listThumbnailFiles(session.services)).toEqual([]);
  });
});

describe('at launch', () => {
  async function relaunchSession(): Promise<void> {
    session.stopUpdates();
    const runtime = await launchRuntime(session.services);
    session = { ...session, runtime, stopUpdates: startThumbnailUpdates(runtime) };
    requestTile();
    await jest.advanceTimersByTimeAsync(100);
  }

  beforeEach(() => recolorAndWait('C'));

  test('a current file is reused', async () => {
    const onWrite = jest.fn();
    interceptThumbnailWrites(session.services, onWrite);

    await relaunchSession();

    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 2 });
    expect(onWrite).not.toHaveBeenCalled();
  });

  test('a missing file is regenerated', async () => {
    await session.services.documentFileStore.deleteDirectory('thumbnails');

    await relaunchSession();

    expect(await listThumbnailFiles(session.services)).toEqual([`${session.chartId}.tile.2.png`]);
  });

  test('old revisions, files of deleted charts and partial writes are deleted', async () => {
    for (const fileName of [`${session.chartId}.tile.1.png`, 'deleted.tile.1.png', 'pending.tmp']) {
      await session.services.documentFileStore.writeFile(`thumbnails/${fileName}`, '');
    }

    await relaunchSession();

    expect(await listThumbnailFiles(session.services)).toEqual([`${session.chartId}.tile.2.png`]);
  });
});

describe('when a thumbnail write fails', () => {
  beforeEach(async () => {
    interceptThumbnailWrites(session.services, jest.fn().mockRejectedValueOnce(new Error('no space left')));
    await recolorAndWait('C', 5000);
  });

  test('the failure is reported once and not retried without a request', () => {
    expect(getThumbnailEntry(session)).toMatchObject({ status: 'failed' });
    expect(session.services.crashReporter.calls).toHaveLength(1);
  });

  test('the edit is still saved', async () => {
    const savedChart = await loadChart(await launchRuntime(session.services), session.chartId);

    expect(formatRows(savedChart)).toEqual(['C']);
  });

  test('the chart still opens', async () => {
    closeChart(session.runtime);

    await openChart(session.runtime, session.chartId);

    expect(formatRows(session.runtime.editorStore.getState().chart)).toEqual(['C']);
  });

  test('the next request retries', async () => {
    requestTile();
    await jest.advanceTimersByTimeAsync(10);

    expect(getThumbnailEntry(session)).toMatchObject({ status: 'ready', revision: 2 });
  });
});
