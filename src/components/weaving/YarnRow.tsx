import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import type { YarnDisplay } from '@/domain/weaving/warpPlanDisplay';
import { SPACING } from '@/theme/layout';

export function YarnRow({ hex, yarn }: { hex: string; yarn: YarnDisplay }): ReactElement {
  const { name, threadCount, length } = yarn;

  return (
    <View accessible role="group" aria-label={`${name}: ${threadCount}, ${length}`} style={styles.row}>
      <Swatch hex={hex} size={38} />
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" weight="medium" color="textMuted">
          {threadCount}
        </AppText>
      </View>
      <AppText variant="heading" style={styles.length}>
        {length}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  length: { maxWidth: '45%', textAlign: 'right' },
});
