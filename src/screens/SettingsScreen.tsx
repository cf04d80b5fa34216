import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { EditorSection } from '@/components/settings/EditorSection';
import { LibrarySection } from '@/components/settings/LibrarySection';
import { TrackerSection } from '@/components/settings/TrackerSection';
import { LargeTitleScreen } from '@/components/ui/LargeTitleScreen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LargeTitleScreen title={t('settings.title')}>
      <AppearanceSection />
      <EditorSection />
      <TrackerSection />
      <LibrarySection />
      <AboutSection />
    </LargeTitleScreen>
  );
}
