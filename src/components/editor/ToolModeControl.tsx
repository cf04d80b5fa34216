import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pointer from 'lucide-react-native/icons/pointer';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { setToolMode } from '@/actions/editor/toolActions';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

interface ToolModeControlProps {
  disabled: boolean;
  /** Stacks the icons and hides their labels. */
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TOOLS = [
  { value: 'tap', icon: Pointer },
  { value: 'paint', icon: Paintbrush },
  { value: 'select', icon: SquareDashed },
] as const;

/** Larger labels need the whole width of their segments. */
const MAX_FONT_SCALE_WITH_ICONS = 1.1;

export function ToolModeControl({ disabled, isVertical = false, style }: ToolModeControlProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const runtime = useRuntime();
  const toolMode = useStore(runtime.editorStore, (state) => state.toolMode);
  const options = TOOLS.map((tool) => ({ ...tool, label: t(`editor.tools.${tool.value}`) }));

  if (!isVertical) {
    return (
      <SegmentedControl
        label={t('editor.tools.label')}
        options={
          fontScale > MAX_FONT_SCALE_WITH_ICONS
            ? options.map(({ value, label }) => ({ value, label }))
            : options
        }
        value={toolMode}
        onChange={(value) => setToolMode(runtime, value)}
        disabled={disabled}
        style={style}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.tools.label')}
      style={[styles.track, { backgroundColor: disabled ? colors.surface : colors.control }, style]}
    >
      {options.map(({ value, label, icon }) => (
        <IconButton
          key={value}
          role="radio"
          aria-checked={value === toolMode}
          icon={icon}
          label={label}
          variant="plain"
          color={value === toolMode ? 'textPrimary' : 'textMuted'}
          disabled={disabled}
          onPress={() => setToolMode(runtime, value)}
          style={value === toolMode && [styles.selectedTool, { backgroundColor: colors.surfaceRaised }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADIUS.card },
  selectedTool: { borderRadius: RADIUS.medium, boxShadow: SHADOWS.raised },
});
