import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

const MIN_CARD_COUNT = 3;
const MIN_CARD_WIDTH = 160;

/** The outline of the library, shown while its index loads. */
export function StartupSkeleton(): ReactElement {
  const { t } = useTranslation();
  const cardCount = Math.max(MIN_CARD_COUNT, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));

  return (
    <Screen>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.searchField} />
        <View style={styles.row}>
          {Array.from({ length: cardCount }, (_, cardIndex) => (
            <View key={cardIndex} style={styles.card}>
              <Skeleton style={styles.cover} />
              <Skeleton style={styles.name} />
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN },
  title: { width: 120, height: 32, borderRadius: RADIUS.small },
  searchField: { height: 48 },
  row: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xxxl },
  card: { flex: 1, gap: SPACING.sm },
  cover: { aspectRatio: 3 / 4 },
  name: { width: '70%', height: 14, borderRadius: RADIUS.small },
});
