import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Settings } from '@/domain/settings';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[key]);
  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })];
}
