import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_GROUPS } from '@/components/help/helpGroups';
import { HelpTopicRow } from '@/components/help/HelpTopicRow';
import { LargeTitleScreen } from '@/components/ui/LargeTitleScreen';
import { Section } from '@/components/ui/Section';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LargeTitleScreen title={t('help.title')} subtitle={t('help.subtitle')}>
      {HELP_GROUPS.map(({ key, topics }) => (
        <Section key={key} title={t(`help.groups.${key}`)}>
          {topics.map((topic) => (
            <HelpTopicRow key={topic.key} topic={topic} />
          ))}
        </Section>
      ))}
    </LargeTitleScreen>
  );
}
