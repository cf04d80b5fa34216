import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/theme/layout';

interface FindingPagerProps {
  findingIndex: number;
  findingCount: number;
  /** Null returns to the list. */
  onSelect: (findingIndex: number | null) => void;
}

export function FindingPager({ findingIndex, findingCount, onSelect }: FindingPagerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Pill icon={List} label={t('weaving.check.showAll')} onPress={() => onSelect(null)} />
      <AppText variant="caption" color="textMuted" isCompact style={styles.position}>
        {t('weaving.check.findingPosition', { number: findingIndex + 1, total: findingCount })}
      </AppText>
      <IconButton
        icon={ChevronLeft}
        label={t('weaving.check.previous')}
        disabled={findingIndex === 0}
        onPress={() => onSelect(findingIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('weaving.check.next')}
        disabled={findingIndex === findingCount - 1}
        onPress={() => onSelect(findingIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1, textAlign: 'right' },
});
