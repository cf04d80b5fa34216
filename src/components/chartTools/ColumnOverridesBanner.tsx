import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { getTargetColumnRange, type ColorDraft } from '@/domain/colors/colorDraft';
import { getOverriddenColumns } from '@/domain/colors/columnColors';

interface ColumnOverridesBannerProps {
  draft: ColorDraft;
  onReset: () => void;
}

/** Ignores the pending change, because appearing during a drag would move the sliders. */
export function ColumnOverridesBanner({ draft, onReset }: ColumnOverridesBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { baseChart, target } = draft;
  const columnIndices = getOverriddenColumns(baseChart, getTargetColumnRange(baseChart, target));
  if (columnIndices.length === 0) return null;

  return (
    <Banner
      icon={Columns3}
      message={t('chartTools.colors.overrides', {
        count: columnIndices.length,
        firstNumber: columnIndices[0] + 1,
      })}
      action={{ label: t('chartTools.colors.reset'), onPress: onReset }}
    />
  );
}
