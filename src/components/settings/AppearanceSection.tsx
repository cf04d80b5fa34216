import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/useSetting';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');

  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedControl
        label={t('settings.appearance.theme')}
        options={[
          { value: 'system', label: t('settings.appearance.system'), icon: Smartphone },
          { value: 'light', label: t('settings.appearance.light'), icon: Sun },
          { value: 'dark', label: t('settings.appearance.dark'), icon: Moon },
        ]}
        value={theme}
        onChange={setTheme}
      />
    </Section>
  );
}
