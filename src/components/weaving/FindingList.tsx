import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import type { Finding } from '@/domain/weaving/weavingCheck';

import { describeFinding } from './describeFinding';
import { FindingIcon } from './FindingIcon';

interface FindingListProps {
  chart: Chart;
  findings: readonly Finding[];
  onSelect: (findingIndex: number) => void;
}

/** A large chart can have tens of thousands of findings. */
const BATCH_SIZE = 30;

export function FindingList({ chart, findings, onSelect }: FindingListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);

  if (findings.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('weaving.check.cleanTitle')}
        message={t('weaving.check.cleanMessage')}
      />
    );
  }

  return (
    <View>
      {findings.slice(0, visibleCount).map((finding, findingIndex) => {
        const { title, detail } = describeFinding(t, chart, finding);
        return (
          <ListRow
            key={detail}
            label={title}
            description={detail}
            leading={<FindingIcon chart={chart} finding={finding} />}
            trailing={<ChevronRight size={20} color={colors.textMuted} />}
            onPress={() => onSelect(findingIndex)}
          />
        );
      })}
      {findings.length > visibleCount && (
        <Button
          label={t('weaving.check.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
    </View>
  );
}
