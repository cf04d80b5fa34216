import type { Runtime } from '@/actions/runtime';
import { HINT_IDS } from '@/domain/settings';
import type { Services } from '@/services/services';
import { CHART_DIRECTORY, getChartPath, INDEX_PATH } from '@/storage/storagePaths';

import { addBenchmarkCharts } from './benchmarkCharts';
import { addCoverGallery } from './coverGallery';
import { addLargeCharts, addLargeLibrary } from './largeLibrary';
import { addLongTextLibrary } from './longTextLibrary';
import { addSampleLibrary } from './sampleLibrary';
import { seedStorage } from './seedStorage';

interface Scenario {
  addData: (runtime: Runtime) => void;
  /** Runs after the data is saved and before the app launches. */
  injectFault?: (runtime: Runtime) => Promise<void>;
}

const TRUNCATED_JSON = '{"format":';

async function rejectWrites({ services }: Runtime): Promise<void> {
  services.documentFileStore.writeFile = (path) =>
    Promise.reject(new Error(`no space left for path "${path}"`));
}

/** After the first change, every chart load is queued behind a write that never ends. */
async function suspendIndexWrites({ services }: Runtime): Promise<void> {
  const { documentFileStore } = services;
  const writeFile = documentFileStore.writeFile.bind(documentFileStore);
  documentFileStore.writeFile = (path, contents) =>
    path.startsWith(INDEX_PATH) ? new Promise(() => {}) : writeFile(path, contents);
}

async function corruptChartFile({ services, libraryStore }: Runtime, chartName: string): Promise<void> {
  for (const { id, name } of libraryStore.getState().library.values()) {
    if (name === chartName) await services.documentFileStore.writeFile(getChartPath(id), TRUNCATED_JSON);
  }
}

async function corruptIndexFile({ services }: Runtime): Promise<void> {
  await services.documentFileStore.writeFile(INDEX_PATH, TRUNCATED_JSON);
}

async function rejectReads({ services }: Runtime): Promise<void> {
  services.documentFileStore.readText = (path) => Promise.reject(new Error(`I/O error for path "${path}"`));
}

async function suspendReads({ services: { documentFileStore } }: Runtime, pathPrefix: string): Promise<void> {
  const readText = documentFileStore.readText.bind(documentFileStore);
  documentFileStore.readText = (path) =>
    path.startsWith(pathPrefix) ? new Promise(() => {}) : readText(path);
}

const SCENARIOS: Record<string, Scenario | undefined> = {
  examples: { addData: addSampleLibrary },
  benchmark: { addData: addBenchmarkCharts },
  covers: { addData: addCoverGallery },
  'large-charts': { addData: addLargeCharts },
  'large-library': { addData: addLargeLibrary },
  'long-text': { addData: addLongTextLibrary },
  'write-failure': { addData: addSampleLibrary, injectFault: rejectWrites },
  'write-pending': { addData: addSampleLibrary, injectFault: suspendIndexWrites },
  'read-failure': { addData: addSampleLibrary, injectFault: rejectReads },
  'corrupt-files': {
    addData: addSampleLibrary,
    injectFault: (runtime) => corruptChartFile(runtime, 'River pebbles'),
  },
  'corrupt-project-chart': {
    addData: addSampleLibrary,
    injectFault: (runtime) => corruptChartFile(runtime, 'Running key'),
  },
  'corrupt-index': { addData: addSampleLibrary, injectFault: corruptIndexFile },
  loading: { addData: addSampleLibrary, injectFault: (runtime) => suspendReads(runtime, INDEX_PATH) },
  'chart-loading': {
    addData: addSampleLibrary,
    injectFault: (runtime) => suspendReads(runtime, CHART_DIRECTORY),
  },
};

/** Stores the scenario's data in `services`, with every first-use hint dismissed. */
export async function applyScenario(services: Services, scenarioName: string): Promise<void> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario)
    throw new Error(`scenario "${scenarioName}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);

  const seededRuntime = await seedStorage(services, (runtime) => {
    runtime.settingsStore.setState({ dismissedHintIds: [...HINT_IDS] });
    scenario.addData(runtime);
    return runtime;
  });
  await scenario.injectFault?.(seededRuntime);
}
