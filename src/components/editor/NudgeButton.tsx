import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { nudgeSelection } from '@/actions/editor/selectionActions';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { NudgeDirection } from '@/domain/selection/nudge';
import { useNudgeRepeat } from '@/hooks/useNudgeRepeat';
import { selectCanNudge } from '@/stores/editorStore';

import { SelectionButton } from './SelectionButton';

const DIRECTION_ICONS = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };
const REPEAT_DELAY_MS = 350;

export function NudgeButton({ direction }: { direction: NudgeDirection }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const canNudge = useStore(runtime.editorStore, (state) => selectCanNudge(state, direction));
  const { startRepeat, stopRepeat } = useNudgeRepeat(direction);

  return (
    <SelectionButton
      icon={DIRECTION_ICONS[direction]}
      label={t(`editor.nudge.${direction}`)}
      disabled={!canNudge}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => nudgeSelection(runtime, direction)}
      onLongPress={startRepeat}
      onPressOut={stopRepeat}
    />
  );
}
