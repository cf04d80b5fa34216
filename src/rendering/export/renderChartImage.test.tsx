import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { createChartFromRows } from '@dev/testing/chartBuilders';
import { decodePng, getNearestColorLetter } from '@dev/testing/pngPixels';

import { renderChartImage } from './renderChartImage';

const fontBytes = readFileSync('node_modules/@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf');
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(fontBytes)));

const CHART_LEFT = 64;
const CHART_TOP = 196;

function renderImage(chart, heading = 'Fern') {
  return decodePng(renderChartImage(chart, { heading, detail: 'Pickup' }, typeface));
}

function readCellLetters(image, { width, height }) {
  return Array.from({ length: height }, (_, rowIndex) =>
    Array.from({ length: width }, (_, columnIndex) =>
      getNearestColorLetter(image, CHART_LEFT + columnIndex * 32 + 16, CHART_TOP + rowIndex * 32 + 16),
    ).join(''),
  );
}

function collectHexes(image, { left, top, right, bottom }) {
  const hexes = new Set();
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) hexes.add(colord(image.getPixel(x, y)).toHex());
  }
  return hexes;
}

test('each cell is a 32-pixel block of its color', () => {
  const chart = createChartFromRows(['ABC', 'DCB']);

  expect(readCellLetters(renderImage(chart), chart)).toEqual(['ABC', 'DCB']);
});

test('a column override changes the drawn color', () => {
  const chart = createChartFromRows(['BB'], { columnPalettes: { 1: [null, 2] } });

  expect(readCellLetters(renderImage(chart), chart)).toEqual(['BC']);
});

test('the background is opaque white', () => {
  expect(renderImage(createChartFromRows(['B'])).getPixel(0, 0)).toEqual({ r: 255, g: 255, b: 255, a: 1 });
});

test('a guideline is drawn between its two columns', () => {
  const chart = createChartFromRows(['AAAA'], { guides: { enabled: true, spacing: 2, offset: 0 } });

  expect(getNearestColorLetter(renderImage(chart), CHART_LEFT + 64, CHART_TOP + 16)).toBe('B');
});

test.each([
  ['title', { left: 64, top: 64, right: 140, bottom: 110 }],
  ['row number', { left: 30, top: CHART_TOP, right: 58, bottom: CHART_TOP + 32 }],
  ['column number', { left: 64, top: CHART_TOP - 28, right: 96, bottom: CHART_TOP - 6 }],
])('the %s is drawn', (_name, region) => {
  expect(collectHexes(renderImage(createChartFromRows(['A'])), region).size).toBeGreaterThan(1);
});

test('the color key holds only the colors that the chart displays', () => {
  const image = renderImage(createChartFromRows(['AC']));

  const keyHexes = collectHexes(image, {
    left: 0,
    top: CHART_TOP + 64,
    right: image.width,
    bottom: image.height,
  });

  expect(['#ff0000', '#00ff00'].filter((hex) => keyHexes.has(hex))).toEqual(['#ff0000']);
});

test('a long name wraps and makes the image taller', () => {
  const chart = createChartFromRows(['A']);

  expect(renderImage(chart, 'Wedding belt '.repeat(6)).height).toBeGreaterThan(renderImage(chart).height);
});
