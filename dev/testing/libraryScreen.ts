import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFolder } from '@/actions/library/createItems';
import { addProjectCharts, createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import type { ViewportPoint } from '@/domain/library/listGeometry';

import { advanceTime, renderApp } from './renderApp';
import { addChartFromRows } from './storageHelpers';
import { createMemoryServices, type MemoryServices } from '../memory/memoryServices';
import { seedStorage } from '../scenarios/seedStorage';

type TestElement = ReturnType<typeof screen.getByTestId>;

const CELLS_TOP = 200;
/** Cell sizes in the 390-point window of the screen tests. */
const CELL_LAYOUTS = {
  grid: { left: 10, width: 123, height: 208, columnCount: 3 },
  list: { left: 8, width: 374, height: 88, columnCount: 1 },
};

/**
 * Launches on the root items Inkle (folder), Fern and Key (charts) and Gift (a project of Fern and
 * "inkle hearts"). Inkle holds Belts (folder) and "inkle hearts" (chart).
 */
export async function renderLibrary(addData?: (runtime: Runtime) => void): Promise<MemoryServices> {
  const services = createMemoryServices();
  await seedStorage(services, (runtime) => {
    const project = createProject(runtime, { name: 'Gift', folderId: null, chartIds: [] });
    addChartFromRows(runtime, 'Key', ['ABC']);
    const fernId = addChartFromRows(runtime, 'Fern');
    const folderId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
    const heartsId = addChartFromRows(runtime, 'inkle hearts', ['AB'], folderId);
    createFolder(runtime, { name: 'Belts', parentId: folderId });
    addProjectCharts(runtime, project.id, [fernId, heartsId]);
    addData?.(runtime);
  });
  return renderApp(services);
}

/** The list reuses its containers, so their position gives the display order and the tree does not. */
function getContainerPosition(element: TestElement): { top: number; left: number } {
  const { position, top, left } = StyleSheet.flatten(element.props.style) ?? {};
  if (position === 'absolute' || !element.parent) return { top, left: Number.parseFloat(left) };
  return getContainerPosition(element.parent);
}

/** Returns the names of the mounted items in display order. */
export function getItemNames(): string[] {
  return screen
    .queryAllByTestId('libraryItem')
    .map((element) => ({ name: element.props.accessibilityLabel, ...getContainerPosition(element) }))
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map(({ name }) => name);
}

/** Returns the point at `ratio` of the cell's width and height. */
export function getCellPoint(layout: 'grid' | 'list', itemIndex: number, ratio = 0.5): ViewportPoint {
  const { left, width, height, columnCount } = CELL_LAYOUTS[layout];
  return {
    x: left + ((itemIndex % columnCount) + ratio) * width,
    y: CELLS_TOP + (Math.floor(itemIndex / columnCount) + ratio) * height,
  };
}

/** Long-presses at `start`, moves to `end` and ends the gesture there. */
export async function dragItem(
  start: ViewportPoint,
  end: ViewportPoint,
  endState: State = State.END,
): Promise<void> {
  fireEvent(screen.getByTestId('libraryListHeader'), 'layout', {
    nativeEvent: { layout: { height: CELLS_TOP } },
  });
  await advanceTime(50);
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('libraryDrag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]),
  );
  await advanceTime(500);
}
