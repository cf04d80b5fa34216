import CaretsToAxisDashedHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-horizontal';
import CaretsToAxisDashedVertical from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOff from 'lucide-react-native/icons/repeat-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flipSelection } from '@/actions/editor/selectionActions';
import { updateNudgeOptions } from '@/actions/editor/toolActions';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRuntime } from '@/contexts/RuntimeContext';
import { NUDGE_STEPS } from '@/domain/selection/nudge';
import { SPACING } from '@/theme/layout';

import { FloatingCard } from './FloatingCard';
import { NudgeButton } from './NudgeButton';
import { SelectionButton } from './SelectionButton';

/** The contents of "More". It is a card and not a sheet, so that the chart stays usable while it is open. */
export function SelectionOptionsCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { step, isWrapEnabled } = useStore(runtime.editorStore, (state) => state.nudgeOptions);

  return (
    <FloatingCard>
      <View style={styles.options}>
        <SegmentedControl
          label={t('editor.nudge.stepLabel')}
          options={NUDGE_STEPS.map((value) => ({ value, label: t('editor.nudge.step', { step: value }) }))}
          value={step}
          onChange={(value) => updateNudgeOptions(runtime, { step: value })}
          style={styles.stepControl}
        />
        <SelectionButton
          role="switch"
          aria-checked={isWrapEnabled}
          icon={isWrapEnabled ? Repeat : RepeatOff}
          label={t('editor.nudge.wrap')}
          isActive={isWrapEnabled}
          onPress={() => updateNudgeOptions(runtime, { isWrapEnabled: !isWrapEnabled })}
        />
      </View>
      <View style={styles.actions}>
        <NudgeButton direction="left" />
        <NudgeButton direction="right" />
        <SelectionButton
          icon={CaretsToAxisDashedVertical}
          label={t('editor.selection.flipLeftRight')}
          onPress={() => flipSelection(runtime, 'leftRight')}
        />
        <SelectionButton
          icon={CaretsToAxisDashedHorizontal}
          label={t('editor.selection.flipTopBottom')}
          onPress={() => flipSelection(runtime, 'topBottom')}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, flexBasis: 256, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepControl: { flexGrow: 2, flexBasis: 162, marginLeft: 2, marginVertical: 6 },
  actions: { flexGrow: 1, flexBasis: 324, flexDirection: 'row' },
});
