import { createRuntime, type Runtime } from '@/actions/runtime';
import { SETTINGS_KEY, loadSettings } from '@/actions/settings/settings';
import { flushSaves } from '@/actions/storage/flushSaves';
import { loadLibrary } from '@/actions/storage/loadLibrary';
import type { Services } from '@/services/services';

/** Returns a runtime that has loaded what `services` stores, as a launch does. */
export async function launchRuntime(services: Services): Promise<Runtime> {
  const runtime = createRuntime(services);
  await Promise.all([loadSettings(runtime), loadLibrary(runtime)]);
  return runtime;
}

/** Runs `addData` on a temporary runtime and saves the result, settings included, for the next launch. */
export async function seedStorage<Result>(
  services: Services,
  addData: (runtime: Runtime) => Result | Promise<Result>,
): Promise<Result> {
  const runtime = await launchRuntime(services);
  const result = await addData(runtime);
  await flushSaves(runtime);
  await services.settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(runtime.settingsStore.getState()));
  return result;
}
