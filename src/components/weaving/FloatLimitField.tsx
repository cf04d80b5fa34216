import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Stepper } from '@/components/ui/Stepper';
import type { WeaveStructure } from '@/domain/weaving/weaveStructure';
import { floatLimitSchema, MAX_FLOAT_LIMIT, MIN_FLOAT_LIMIT } from '@/domain/weaving/weavingCheck';
import { SPACING } from '@/theme/layout';

import { useChartOptionsUpdate } from './useChartOptionsUpdate';

interface FloatLimitFieldProps {
  chartId: string;
  structure: WeaveStructure;
  initialLimit: number;
}

/** Saves each valid limit as it is entered. */
export function FloatLimitField({ chartId, structure, initialLimit }: FloatLimitFieldProps): ReactElement {
  const { t } = useTranslation();
  const updateOptions = useChartOptionsUpdate(chartId);
  const [enteredLimit, setEnteredLimit] = useState(initialLimit);
  const limits = { min: MIN_FLOAT_LIMIT, max: MAX_FLOAT_LIMIT };

  function changeLimit(floatLimit: number): void {
    setEnteredLimit(floatLimit);
    if (floatLimitSchema.safeParse(floatLimit).success) updateOptions({ floatLimit });
  }

  return (
    <View style={styles.field}>
      <Stepper
        {...limits}
        label={t(`weaving.check.floatLimit.${structure.patternSource}`)}
        value={enteredLimit}
        onChange={changeLimit}
        error={
          floatLimitSchema.safeParse(enteredLimit).success ? undefined : t('common.integerRangeError', limits)
        }
      />
      <AppText variant="caption" weight="medium" color="textMuted">
        {t(`weaving.check.floatRule.${structure.patternSource}`, { limit: structure.defaultFloatLimit })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
