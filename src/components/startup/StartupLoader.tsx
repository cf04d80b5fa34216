import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { loadSettings, startSettingsAutosave } from '@/actions/settings/settings';
import { deleteExportFiles } from '@/actions/sharing/exportFiles';
import { loadLibrary } from '@/actions/storage/loadLibrary';
import { startThumbnailUpdates } from '@/actions/thumbnails/startThumbnailUpdates';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { StartupSkeleton } from './StartupSkeleton';

/** Loads the fonts, the settings and the library, and then renders `children`. */
export function StartupLoader({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const loadStatus = useStore(runtime.storageStore, (state) => state.loadStatus);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const [hasLoadedSettings, setHasLoadedSettings] = useState(false);
  const canRender = hasLoadedSettings && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    void loadSettings(runtime).then(() => setHasLoadedSettings(true));
    void loadLibrary(runtime);
    void deleteExportFiles(runtime);
  }, [runtime]);

  useEffect(() => {
    if (!hasLoadedSettings) return;
    return startSettingsAutosave(runtime, () =>
      showToast({ title: t('settings.saveError'), tone: 'danger' }),
    );
  }, [runtime, hasLoadedSettings, t]);

  useEffect(() => {
    if (loadStatus === 'ready') return startThumbnailUpdates(runtime);
  }, [runtime, loadStatus]);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  if (loadStatus === 'loading') return <StartupSkeleton />;
  if (loadStatus === 'failed') {
    return (
      <ErrorScreen
        title={t('common.loadError.title')}
        message={t('common.loadError.message')}
        onRetry={() => void loadLibrary(runtime)}
      />
    );
  }
  return children;
}
