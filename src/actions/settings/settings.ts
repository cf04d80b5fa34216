import type { Runtime } from '@/actions/runtime';
import { settingsSchema, type HintId } from '@/domain/settings';
import { reportError } from '@/services/reportError';

export const SETTINGS_KEY = 'settings';

/** Fills the settings store. Unreadable settings keep the defaults. */
export async function loadSettings({ services, settingsStore }: Runtime): Promise<void> {
  try {
    const settingsJson = await services.settingsStorage.getItem(SETTINGS_KEY);
    settingsStore.setState(settingsSchema.parse(JSON.parse(settingsJson ?? '{}')));
  } catch (error) {
    reportError(services, error);
  }
}

/** Saves the settings after each change, until the returned function is called. */
export function startSettingsAutosave(
  { services, settingsStore }: Runtime,
  onSaveError: () => void,
): () => void {
  return settingsStore.subscribe((settings) => {
    services.settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch((error: unknown) => {
      reportError(services, error);
      onSaveError();
    });
  });
}

export function dismissHint({ settingsStore }: Runtime, hintId: HintId): void {
  settingsStore.setState(({ dismissedHintIds }) => ({ dismissedHintIds: [...dismissedHintIds, hintId] }));
}
