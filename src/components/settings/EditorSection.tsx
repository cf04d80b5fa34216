import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

import { DefaultSizeFields } from './DefaultSizeFields';

export function EditorSection(): ReactElement {
  const { t } = useTranslation();
  const [stylusOnlyPaint, setStylusOnlyPaint] = useSetting('stylusOnlyPaint');

  return (
    <Section title={t('settings.charts.title')}>
      <AppText variant="label">{t('settings.charts.defaultSize')}</AppText>
      <DefaultSizeFields />
      <SwitchRow
        label={t('settings.charts.stylusOnly')}
        description={t('settings.charts.stylusOnlyDescription')}
        value={stylusOnlyPaint}
        onChange={setStylusOnlyPaint}
      />
    </Section>
  );
}
