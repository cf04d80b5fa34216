import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Grip from 'lucide-react-native/icons/grip';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAllCells } from '@/actions/editor/selectionActions';
import { LineActionsSheet } from '@/components/chartTools/LineActionsSheet';
import { MirrorExtendSheet } from '@/components/chartTools/MirrorExtendSheet';
import { RenameSheet } from '@/components/library/RenameSheet';
import { PrintSheet } from '@/components/printing/PrintSheet';
import { ReadingDirectionSheet } from '@/components/tracker/ReadingDirectionSheet';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { PebbleFillSheet } from '@/components/weaving/PebbleFillSheet';
import { WeavingCheckSheet } from '@/components/weaving/WeavingCheckSheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { ChartDetails } from '@/hooks/useChartDetails';

import { DrawingSwitches } from './DrawingSwitches';
import { MenuGroup } from './MenuGroup';

export function EditorMenuSheet({ details }: { details: ChartDetails }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: chartId, name, weaveType, locked } = details;

  return (
    <Sheet layout="menu" title={name} subtitle={locked ? t('editor.menu.lockedNote') : undefined}>
      <MenuGroup>
        <MenuItem
          icon={Rows3}
          label={t('editor.menu.rows')}
          disabled={locked}
          onPress={() => openSheet(<LineActionsSheet axis="row" />)}
        />
        <MenuItem
          icon={Columns3}
          label={t('editor.menu.columns')}
          disabled={locked}
          onPress={() => openSheet(<LineActionsSheet axis="column" />)}
        />
        <MenuItem
          icon={UnfoldHorizontal}
          label={t('editor.menu.mirrorExtend')}
          disabled={locked}
          onPress={() => openSheet(<MirrorExtendSheet />)}
        />
        {weaveType === 'pebble' && (
          <MenuItem
            icon={Grip}
            label={t('editor.menu.pebbleFill')}
            disabled={locked}
            onPress={() => openSheet(<PebbleFillSheet />)}
          />
        )}
        <MenuItem
          icon={SquareDashed}
          label={t('editor.selection.selectAll')}
          disabled={locked}
          onPress={() => selectAllCells(runtime)}
        />
      </MenuGroup>
      <MenuGroup>
        <DrawingSwitches details={details} />
      </MenuGroup>
      <MenuGroup>
        <MenuItem
          icon={ListChecks}
          label={t('editor.menu.weavingCheck')}
          onPress={() => openSheet(<WeavingCheckSheet />)}
        />
        <MenuItem
          icon={Ruler}
          label={t('editor.menu.warpPlan')}
          onPress={() => navigation.navigate('WarpPlan', { chartId })}
        />
        <MenuItem
          icon={Printer}
          label={t('editor.menu.print')}
          onPress={() => openSheet(<PrintSheet chartId={chartId} />)}
        />
        <MenuItem
          icon={ArrowDownUp}
          label={t('editor.menu.readingDirection')}
          onPress={() => openSheet(<ReadingDirectionSheet chartId={chartId} />)}
        />
        <MenuItem
          icon={Pencil}
          label={t('editor.menu.rename')}
          onPress={() => openSheet(<RenameSheet itemId={chartId} />)}
        />
      </MenuGroup>
    </Sheet>
  );
}
