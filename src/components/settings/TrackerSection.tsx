import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

export function TrackerSection(): ReactElement {
  const { t } = useTranslation();
  const [tapAnywhere, setTapAnywhere] = useSetting('tapAnywhere');
  const [countDirection, setCountDirection] = useSetting('countDirection');

  return (
    <Section title={t('settings.tracker.title')}>
      <AppText variant="label">{t('settings.tracker.countDirection')}</AppText>
      <SegmentedControl
        label={t('settings.tracker.countDirection')}
        options={[
          { value: 'leftToRight', label: t('settings.tracker.leftToRight'), icon: ArrowRight },
          { value: 'rightToLeft', label: t('settings.tracker.rightToLeft'), icon: ArrowLeft },
        ]}
        value={countDirection}
        onChange={setCountDirection}
      />
      <SwitchRow
        label={t('settings.tracker.tapAnywhere')}
        description={t('settings.tracker.tapAnywhereDescription')}
        value={tapAnywhere}
        onChange={setTapAnywhere}
      />
    </Section>
  );
}
