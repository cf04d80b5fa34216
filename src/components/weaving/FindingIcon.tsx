import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import { getContrastHex } from '@/domain/colors/contrastHex';
import type { Finding } from '@/domain/weaving/weavingCheck';
import { RADIUS } from '@/theme/layout';

const FINDING_ICONS = {
  warpFloat: MoveVertical,
  weftFloat: MoveHorizontal,
  excessColors: Palette,
  rowCount: Repeat,
};

/** A float's icon has the color of its thread. */
export function FindingIcon({ chart, finding }: { chart: Chart; finding: Finding }): ReactElement {
  const { colors } = useTheme();
  const Icon = FINDING_ICONS[finding.kind];
  const threadHex = 'paletteIndex' in finding ? chart.palette[finding.paletteIndex].hex : null;

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: threadHex ?? colors.warningSurface, borderColor: colors.outline },
      ]}
    >
      <Icon size={18} color={threadHex ? getContrastHex(threadHex) : colors.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.medium,
  },
});
