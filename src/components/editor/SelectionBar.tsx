import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fillSelection, startPaste } from '@/actions/editor/selectionActions';
import { useRuntime } from '@/contexts/RuntimeContext';

import { FloatingCard } from './FloatingCard';
import { NudgeButton } from './NudgeButton';
import { SelectionButton } from './SelectionButton';
import { SelectionOptionsCard } from './SelectionOptionsCard';
import { SelectionStatus } from './SelectionStatus';

/** In a window whose longer side is below this, More hides the status to leave room for the chart. */
const SMALL_WINDOW_LENGTH = 700;

export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, height } = useWindowDimensions();
  const isStatusHidden = isExpanded && Math.max(width, height) < SMALL_WINDOW_LENGTH;

  return (
    <>
      {isExpanded && <SelectionOptionsCard />}
      <FloatingCard>
        {!isStatusHidden && <SelectionStatus canOfferWrap={!isExpanded} />}
        <View style={styles.actions}>
          <SelectionButton
            icon={PaintBucket}
            label={t('editor.selection.fill')}
            onPress={() => fillSelection(runtime)}
          />
          <SelectionButton
            icon={Copy}
            label={t('editor.selection.duplicate')}
            aria-label={t('editor.selection.duplicateLabel')}
            onPress={() => startPaste(runtime)}
          />
          <NudgeButton direction="up" />
          <NudgeButton direction="down" />
          <SelectionButton
            icon={isExpanded ? ChevronDown : Ellipsis}
            label={t('common.more')}
            aria-expanded={isExpanded}
            isActive={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </FloatingCard>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, flexBasis: 280, flexDirection: 'row' },
});
