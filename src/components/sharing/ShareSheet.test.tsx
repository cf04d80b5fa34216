import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { toUint8Array } from 'js-base64';

import { addChart } from '@/actions/storage/charts';
import { parseChartFile } from '@/domain/formats/chartFile';
import * as thumbnailRendering from '@/rendering/thumbnails/renderThumbnail';
import { createMemoryServices } from '@dev/memory/memoryServices';
import { seedStorage } from '@dev/scenarios/seedStorage';
import { tapCell } from '@dev/testing/canvasTouches';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { decodePng } from '@dev/testing/pngPixels';
import { pressButton, relaunchApp, renderApp } from '@dev/testing/renderApp';

const chart = createChartFromRows(['AAC', 'DCB']);

async function openEditor(name = 'Fern') {
  const services = createMemoryServices();
  await seedStorage(services, (runtime) => addChart(runtime, { name, folderId: null, chart }));
  await renderApp(services);
  await pressButton(name);
  return services;
}

async function chooseShareOption(label) {
  await pressButton('Share');
  await pressButton(label);
}

function getSharedBytes({ cacheFileStore, shareService }) {
  return cacheFileStore.getBytes(shareService.shareRequests[0].uri);
}

test('Share image shares a PNG that is named after the chart', async () => {
  const services = await openEditor();

  await chooseShareOption('Share image');

  expect(services.shareService.shareRequests).toMatchObject([
    { uri: expect.stringMatching(/\/Fern\.png$/), mimeType: 'image/png' },
  ]);
  expect(decodePng(getSharedBytes(services)).width).toBe(560);
});

test('Share file includes the latest edit', async () => {
  const services = await openEditor();
  await tapCell(chart, { rowIndex: 0, columnIndex: 0 });

  await chooseShareOption('Share file');

  expect(formatRows(parseChartFile(strFromU8(getSharedBytes(services))).chart)).toEqual(['BAC', 'DCB']);
});

test('Share file embeds a PNG thumbnail', async () => {
  const services = await openEditor();

  await chooseShareOption('Share file');

  const { thumbnail } = JSON.parse(strFromU8(getSharedBytes(services)));
  expect(decodePng(toUint8Array(thumbnail))).toMatchObject({ width: 180, height: 240 });
});

test('Share file omits a thumbnail that fails to render', async () => {
  const services = await openEditor();
  const renderThumbnailPng = jest.spyOn(thumbnailRendering, 'renderThumbnailPng').mockImplementation(() => {
    throw new Error('no GPU surface');
  });

  await chooseShareOption('Share file');
  renderThumbnailPng.mockRestore();

  expect(Object.keys(JSON.parse(strFromU8(getSharedBytes(services))))).toEqual([
    'format',
    'version',
    'chart',
  ]);
});

test.each(['Hearts [v2] / 50%', '../x'])(
  'the name "%s" yields one path segment and is kept inside the file',
  async (name) => {
    const services = await openEditor(name);

    await chooseShareOption('Share file');

    expect(services.shareService.shareRequests[0].uri).toMatch(
      /^memory:\/\/\/exports\/id-\d+\/[^./][^/]*\.bandchart$/,
    );
    expect(parseChartFile(strFromU8(getSharedBytes(services))).name).toBe(name);
  },
);

test('Email attaches the chart file and then the image', async () => {
  const services = await openEditor();

  await chooseShareOption('Email');

  const { attachmentUris } = services.shareService.emailRequests[0];
  expect(attachmentUris.map((uri) => uri.split('/').at(-1))).toEqual(['Fern.bandchart', 'Fern.png']);
});

test('the email subject holds the name as typed', async () => {
  const services = await openEditor('<b>A & B</b> $t(common.add) {{name}}');

  await chooseShareOption('Email');

  expect(services.shareService.emailRequests[0].subject).toBe(
    'Band chart: <b>A & B</b> $t(common.add) {{name}}',
  );
});

test.each([
  ['Share file', 'No share target'],
  ['Email', 'No email account'],
])('%s without a target shows "%s"', async (label, expectedMessage) => {
  const services = await openEditor();
  services.shareService.isAvailable = false;

  await chooseShareOption(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a rejected share shows the no-target message', async () => {
  const services = await openEditor();
  jest.spyOn(services.shareService, 'shareFile').mockRejectedValue(new Error('no activity found'));

  await chooseShareOption('Share file');

  expect(screen.getByText('No share target')).toBeOnTheScreen();
});

test('a write error that holds the chart name reaches the crash reporter without it', async () => {
  const services = await openEditor('Secret belt');
  jest
    .spyOn(services.cacheFileStore, 'writeFile')
    .mockRejectedValue(new TypeError('cannot write Secret belt.png'));

  await chooseShareOption('Share image');

  const [{ error }] = services.crashReporter.calls;
  expect(error.message).toBe('TypeError');
  expect(error.stack).not.toContain('Secret belt');
});

test('a throwing crash reporter does not suppress the failure message', async () => {
  const services = await openEditor();
  jest.spyOn(services.cacheFileStore, 'writeFile').mockRejectedValue(new Error('no space left'));
  jest.spyOn(services.crashReporter, 'record').mockImplementation(() => {
    throw new Error('reporter failure');
  });

  await chooseShareOption('Share image');

  expect(screen.getByText('The chart could not be shared')).toBeOnTheScreen();
});

test('a launch deletes earlier exports', async () => {
  const services = await openEditor();
  await chooseShareOption('Share file');

  await relaunchApp(services);

  expect([...services.cacheFileStore.files.keys()]).toEqual([]);
});
