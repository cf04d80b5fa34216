import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Keeps the display on while the screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useRuntime().services;
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));
}
