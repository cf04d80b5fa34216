import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { setActivePaletteIndex } from '@/actions/editor/toolActions';
import { ColorSheet } from '@/components/chartTools/ColorSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SwatchPicker } from '@/components/ui/SwatchPicker';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { MAX_PALETTE_SIZE } from '@/domain/chart/chart';

interface PaletteStripProps {
  disabled: boolean;
  /** One line that scrolls sideways. Otherwise the swatches wrap and scroll vertically. */
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PaletteStrip({
  disabled,
  isHorizontal = false,
  style,
}: PaletteStripProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const palette = useStore(runtime.editorStore, (state) => state.chart?.palette);
  const activePaletteIndex = useStore(runtime.editorStore, (state) => state.activePaletteIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  if (!palette) return null;

  // An added color is the last one and becomes active, so it must be scrolled into view.
  const isLastColorActive = activePaletteIndex === palette.length - 1;
  function revealAddedColor(): void {
    if (isLastColorActive) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  const addButton = palette.length < MAX_PALETTE_SIZE && (
    <IconButton
      icon={Plus}
      label={t('editor.colors.add')}
      size="small"
      disabled={disabled}
      onPress={() => openSheet(<ColorSheet isAddingColor />)}
    />
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={isHorizontal}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealAddedColor}
      style={style}
    >
      <SwatchPicker
        label={t('editor.colors.label')}
        palette={palette}
        selectedIndex={activePaletteIndex}
        onSelect={(paletteIndex) => setActivePaletteIndex(runtime, paletteIndex)}
        isSingleLine={isHorizontal}
        disabled={disabled}
        trailing={addButton}
      />
    </ScrollView>
  );
}
