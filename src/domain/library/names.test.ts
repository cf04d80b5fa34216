import { buildChartSummary, buildFolder, buildLibrary } from '@dev/testing/libraryBuilders';

import { getAvailableName, getSiblingNames, nameSchema, truncateName } from './names';

test('nameSchema trims a name', () => {
  expect(nameSchema.parse('  Hat band ')).toBe('Hat band');
});

test.each([
  ['a blank name', '   ', 'nameRequired'],
  ['81 characters', 'a'.repeat(81), 'nameTooLong'],
])('nameSchema rejects %s', (_, name, expectedCode) => {
  expect(nameSchema.safeParse(name).error?.issues[0].message).toBe(expectedCode);
});

test('nameSchema counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🧶'.repeat(80)).success).toBe(true);
});

test('truncateName does not split a surrogate pair', () => {
  expect(truncateName(`${'a'.repeat(79)}🧶🧶`)).toBe(`${'a'.repeat(79)}🧶`);
});

test('truncateName leaves no space at the cut', () => {
  expect(truncateName(`${'a'.repeat(79)} b`)).toBe('a'.repeat(79));
});

test.each([
  ['keeps a free name', 'Band', ['Belt'], 'Band'],
  ['starts numbering at 2', 'Band', ['Band'], 'Band (2)'],
  ['takes the lowest free number', 'Band', ['Band', 'Band (2)', 'Band (4)'], 'Band (3)'],
  ['continues the numbering of a copy', 'Band (2)', ['Band', 'Band (2)'], 'Band (3)'],
  ['keeps a number that is part of the name', 'Belt (2019)', ['Belt', 'Belt (2019)'], 'Belt (2019) (2)'],
])('getAvailableName %s', (_, name, takenNames, expectedName) => {
  expect(getAvailableName(name, new Set(takenNames))).toBe(expectedName);
});

test('getAvailableName shortens an 80-character name to fit its suffix', () => {
  const name = 'a'.repeat(80);

  expect(getAvailableName(name, new Set([name]))).toBe(`${'a'.repeat(76)} (2)`);
});

test('getSiblingNames lists one kind of item in one folder', () => {
  const library = buildLibrary([
    buildFolder('Inkle'),
    buildChartSummary('Fern'),
    buildChartSummary('Hearts', { folderId: 'Inkle' }),
  ]);

  expect(getSiblingNames(library, null, 'chart')).toEqual(new Set(['Fern']));
});
