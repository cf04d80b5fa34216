import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tally5 from 'lucide-react-native/icons/tally-5';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { restartChart } from '@/actions/tracker/positionChanges';
import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { TrackerControls } from '@/hooks/tracker/useTracker';

import { GoToRowSheet } from './GoToRowSheet';
import { ReadingDirectionSheet } from './ReadingDirectionSheet';
import { RepeatCountSheet } from './RepeatCountSheet';

interface TrackerMenuSheetProps {
  chartName: string;
  controls: TrackerControls;
}

export function TrackerMenuSheet({ chartName, controls }: TrackerMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { projectId, chartId } = controls.target;
  const [{ rowNumber, rowCount, repeatRange }] = useState(controls.getPosition);

  return (
    <Sheet
      layout="menu"
      title={chartName}
      subtitle={t('tracker.rowOf', { rowNumber, rowCount })}
      headerLeading={<ChartThumbnail chartId={chartId} width={48} />}
    >
      <MenuItem
        icon={CornerDownRight}
        label={t('tracker.goToRow.title')}
        onPress={() => openSheet(<GoToRowSheet controls={controls} />)}
      />
      <MenuItem
        icon={RotateCcw}
        label={t('tracker.startOver.title')}
        description={t('tracker.startOver.description', { rowNumber: repeatRange?.firstNumber ?? 1 })}
        onPress={() =>
          controls.offerUndo(t('tracker.startOver.done'), restartChart(runtime, controls.target))
        }
      />
      {repeatRange && (
        <MenuItem
          icon={Tally5}
          label={t('tracker.repeatCount.title')}
          onPress={() => openSheet(<RepeatCountSheet controls={controls} />)}
        />
      )}
      <MenuItem
        icon={ArrowUpDown}
        label={t('tracker.direction.title')}
        onPress={() => openSheet(<ReadingDirectionSheet chartId={chartId} />)}
      />
      {/* popTo closes the Tracker, so the stack never holds a second Editor or Project screen. */}
      <MenuItem
        icon={Pencil}
        label={t('tracker.editChart')}
        onPress={() => navigation.dispatch(StackActions.popTo('Editor', { chartId }))}
      />
      <MenuItem
        icon={ListOrdered}
        label={t('tracker.openProject')}
        onPress={() => navigation.dispatch(StackActions.popTo('Project', { projectId }))}
      />
    </Sheet>
  );
}
