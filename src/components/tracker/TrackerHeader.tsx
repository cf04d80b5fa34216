import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { ChartSummary, Project } from '@/domain/library/library';
import type { TrackerControls } from '@/hooks/tracker/useTracker';

import { TrackerMenuSheet } from './TrackerMenuSheet';

interface TrackerHeaderProps {
  project: Project;
  summary: ChartSummary;
  /** Undefined while the chart loads. */
  controls?: TrackerControls;
}

export const TrackerHeader = memo(function TrackerHeader({
  project,
  summary,
  controls,
}: TrackerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const subtitle = project.name === summary.name ? t(`common.weaveTypes.${summary.weaveType}`) : project.name;

  return (
    <ScreenHeader title={summary.name} subtitle={subtitle}>
      {controls && (
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={() => openSheet(<TrackerMenuSheet chartName={summary.name} controls={controls} />)}
        />
      )}
    </ScreenHeader>
  );
});
