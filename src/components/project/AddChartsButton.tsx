import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addProjectCharts } from '@/actions/project/projects';
import { ChartPickerSheet } from '@/components/library/ChartPickerSheet';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Project } from '@/domain/library/library';

export function AddChartsButton({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();

  function openPicker(): void {
    openSheet(
      <ChartPickerSheet
        title={t('tracker.project.addCharts')}
        mode="multiple"
        excludedChartIds={project.chartIds}
        onSelect={(chartIds) => addProjectCharts(runtime, project.id, chartIds)}
      />,
    );
  }

  return (
    <Button
      label={t('tracker.project.addCharts')}
      icon={Plus}
      variant={project.chartIds.length === 0 ? 'primary' : 'secondary'}
      onPress={openPicker}
    />
  );
}
