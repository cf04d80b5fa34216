import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ControlRow } from '@/components/ui/ControlRow';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { Chart } from '@/domain/chart/chart';
import { getEndsPerColumn } from '@/domain/weaving/warpPlan';
import {
  ENDS_PER_COLUMN_OPTIONS,
  LENGTH_UNITS,
  MAX_LOSS_PERCENT,
  WARP_PLAN_FIELD_PAIRS,
  type WarpPlanField,
} from '@/domain/weaving/warpPlanInputs';
import { getEffectiveWeaveType } from '@/domain/weaving/weaveStructure';
import { SPACING } from '@/theme/layout';

import { getFieldUnitLabel } from './describeWarpPlan';
import type { WarpPlanForm } from './useWarpPlanForm';

const MAX_TEXT_LENGTH = 7;

const ERROR_KEYS = {
  finishedLength: 'positive',
  loomWasteLength: 'nonNegative',
  endsPerUnit: 'positive',
  rowsPerUnit: 'positive',
  takeUpPercent: 'percent',
  shrinkagePercent: 'percent',
} as const satisfies Record<WarpPlanField, string>;

export function WarpPlanFields({ chart, form }: { chart: Chart; form: WarpPlanForm }): ReactElement {
  const { t } = useTranslation();
  const { unit } = form.inputs;

  return (
    <View style={styles.fields}>
      <AppText role="heading" variant="heading">
        {t('weaving.plan.headings.inputs')}
      </AppText>
      <SegmentedControl
        label={t('weaving.plan.unit')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`weaving.plan.units.${value}.name`) }))}
        value={unit}
        onChange={form.changeUnit}
      />
      {WARP_PLAN_FIELD_PAIRS.map((names) => (
        <ControlRow key={names[0]}>
          {names.map((name) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  label={t(`weaving.plan.fields.${name}`)}
                  suffix={getFieldUnitLabel(t, name, unit)}
                  value={field.value}
                  onChangeText={(text) => {
                    field.onChange(text);
                    form.saveField(name, text);
                  }}
                  onBlur={form.confirmInputs}
                  error={
                    fieldState.invalid
                      ? t(`weaving.plan.errors.${ERROR_KEYS[name]}`, { max: MAX_LOSS_PERCENT })
                      : undefined
                  }
                  inputMode="decimal"
                  maxLength={MAX_TEXT_LENGTH}
                  selectTextOnFocus
                />
              )}
            />
          ))}
        </ControlRow>
      ))}
      {getEffectiveWeaveType(chart) !== 'inkle' && (
        <View style={styles.field}>
          <FieldLabel>{t('weaving.plan.endsPerColumn')}</FieldLabel>
          <SegmentedControl
            label={t('weaving.plan.endsPerColumn')}
            options={ENDS_PER_COLUMN_OPTIONS.map((value) => ({ value, label: String(value) }))}
            value={getEndsPerColumn(chart, form.inputs)}
            onChange={(endsPerColumn) => form.saveInputs({ ...form.inputs, endsPerColumn })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  field: { gap: 6 },
});
