import { fireEvent, screen } from '@testing-library/react-native';

import type { Runtime } from '@/actions/runtime';
import type { Chart } from '@/domain/chart/chart';
import type { TrackTarget } from '@/domain/tracking/trackState';

import { advanceTime, enterText, pressButton, renderApp } from './renderApp';
import { addTrackedChart } from './trackerFixtures';
import { createMemoryServices, type MemoryServices } from '../memory/memoryServices';
import { seedStorage } from '../scenarios/seedStorage';

interface TrackerSetup {
  chart?: Chart;
  addData?: (runtime: Runtime, target: TrackTarget) => unknown;
}

/** Launches the app on a library that has chart "X" in project "P1". */
export async function renderTrackedLibrary({ chart, addData }: TrackerSetup = {}): Promise<MemoryServices> {
  const services = createMemoryServices();
  await seedStorage(services, (runtime) => {
    const target = addTrackedChart(runtime, chart);
    return addData?.(runtime, target);
  });
  return renderApp(services);
}

/** A role query would also match the project's name in the Continue weaving card. */
export async function pressProjectTile(name: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(300);
}

export async function openProject(setup?: TrackerSetup): Promise<MemoryServices> {
  const services = await renderTrackedLibrary(setup);
  await pressProjectTile('P1');
  return services;
}

export async function openTracker(setup?: TrackerSetup): Promise<MemoryServices> {
  const services = await openProject(setup);
  await pressButton(/^X, Row/);
  return services;
}

export function getRowHeading() {
  return screen.getByRole('heading', { name: /^Row \d+ of \d+$/ });
}

export async function submitGoToRow(rowNumber: number): Promise<void> {
  await pressButton('More');
  await pressButton('Go to row');
  await enterText('Row', String(rowNumber));
  await pressButton('Go');
}

export async function submitRepeat(firstNumber: number, lastNumber: number): Promise<void> {
  await pressButton('Repeat');
  await enterText('Start row', String(firstNumber));
  await enterText('End row', String(lastNumber));
  await pressButton('Set repeat');
}
