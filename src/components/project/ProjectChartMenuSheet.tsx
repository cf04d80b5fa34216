import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moveProjectChart, removeProjectChart } from '@/actions/project/projects';
import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { ChartSummary, Project } from '@/domain/library/library';
import type { DisplayedPosition } from '@/domain/tracking/displayedPosition';

interface ProjectChartMenuSheetProps {
  project: Project;
  summary: ChartSummary;
  position: DisplayedPosition;
}

export function ProjectChartMenuSheet({
  project,
  summary,
  position,
}: ProjectChartMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: chartId, name } = summary;
  const { rowNumber, rowCount, isFirstRow } = position;
  const target = { projectId: project.id, chartId };
  const chartIndex = project.chartIds.indexOf(chartId);

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={t('tracker.project.removeTitle', { name })}
        message={
          isFirstRow
            ? t('tracker.project.removeMessage')
            : t('tracker.project.removeStartedMessage', { rowNumber })
        }
        confirmLabel={t('tracker.project.removeConfirm')}
        isDestructive
        onConfirm={() => removeProjectChart(runtime, target)}
      />,
    );
  }

  return (
    <Sheet
      layout="menu"
      title={name}
      subtitle={t('tracker.rowOf', { rowNumber, rowCount })}
      headerLeading={<ChartThumbnail chartId={chartId} width={48} />}
    >
      <MenuItem
        icon={Play}
        label={t('tracker.project.weave')}
        onPress={() => navigation.navigate('Tracker', target)}
      />
      <MenuItem
        icon={Pencil}
        label={t('tracker.editChart')}
        onPress={() => navigation.navigate('Editor', { chartId }, { pop: true })}
      />
      {chartIndex > 0 && (
        <MenuItem
          icon={ArrowUp}
          label={t('tracker.project.moveUp')}
          onPress={() => moveProjectChart(runtime, target, chartIndex - 1)}
        />
      )}
      {chartIndex < project.chartIds.length - 1 && (
        <MenuItem
          icon={ArrowDown}
          label={t('tracker.project.moveDown')}
          onPress={() => moveProjectChart(runtime, target, chartIndex + 1)}
        />
      )}
      <MenuItem
        icon={CircleMinus}
        label={t('tracker.project.remove')}
        isDestructive
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
