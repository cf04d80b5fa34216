import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import type { Library } from '@/domain/library/library';
import { ITEM_KINDS } from '@/domain/library/librarySnapshot';
import { SPACING } from '@/theme/layout';

export function ItemCounts({ library }: { library: Library }): ReactElement {
  const { t, i18n } = useTranslation();
  const items = [...library.values()];

  return (
    <Section cardStyle={styles.card}>
      {ITEM_KINDS.map((kind) => {
        const count = items.filter((item) => item.kind === kind).length;
        const label = t(`backup.counts.${kind}`, { count });
        return (
          <View key={kind} accessible aria-label={`${count} ${label}`} style={styles.column}>
            <AppText variant="subtitle" isCompact>
              {count.toLocaleString(i18n.language)}
            </AppText>
            <AppText variant="caption" color="textMuted" isCompact>
              {label}
            </AppText>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  column: { flex: 1, alignItems: 'center' },
});
