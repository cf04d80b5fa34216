import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Layers from 'lucide-react-native/icons/layers';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { updateSortOrder } from '@/actions/library/viewSettings';
import { Button } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { sortOrderSchema } from '@/domain/library/sortOrder';

export const DIRECTION_ICONS = { ascending: ArrowUp, descending: ArrowDown };

const KEY_ICONS = {
  manual: Hand,
  name: ALargeSmall,
  width: MoveHorizontal,
  height: MoveVertical,
  createdAt: CalendarPlus,
  updatedAt: Clock,
  chartCount: Layers,
};

/** Each choice applies at once. */
export function SortSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const sortOrder = useStore(runtime.settingsStore, (settings) => settings.librarySortOrder);

  const directionControl = (
    <SegmentedControl
      label={t('library.sort.direction')}
      options={sortOrderSchema.shape.direction.options.map((value) => ({
        value,
        label: t(`library.sort.directions.${value}`),
        icon: DIRECTION_ICONS[value],
      }))}
      value={sortOrder.direction}
      onChange={(direction) => updateSortOrder(runtime, { direction })}
      disabled={sortOrder.key === 'manual'}
    />
  );

  return (
    <Sheet
      layout="menu"
      title={t('library.sort.title')}
      headerTrailing={<Button label={t('common.done')} size="small" onPress={closeSheet} />}
      footer={directionControl}
    >
      {sortOrderSchema.shape.key.options.map((key) => (
        <ListRow
          key={key}
          role="radio"
          aria-checked={key === sortOrder.key}
          icon={KEY_ICONS[key]}
          label={t(`library.sort.keys.${key}`)}
          description={key === 'manual' ? t('library.sort.manualDescription') : undefined}
          trailing={<CheckIndicator isChecked={key === sortOrder.key} />}
          onPress={() => updateSortOrder(runtime, { key })}
        />
      ))}
    </Sheet>
  );
}
