import { zodResolver } from '@hookform/resolvers/zod';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowLeftFromLine from 'lucide-react-native/icons/arrow-left-from-line';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ControlRow } from '@/components/ui/ControlRow';
import { FormStepper } from '@/components/ui/FormStepper';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH, type Axis, type RowDirection } from '@/domain/chart/chart';
import type { InsertSide } from '@/domain/lines/lineRange';
import { SPACING } from '@/theme/layout';

interface InsertLinesFormProps {
  axis: Axis;
  rowDirection: RowDirection;
  disabled: boolean;
  onInsert: (side: InsertSide, count: number) => void;
}

/** Where each side is on screen, by the direction in which the line numbers increase. */
const SCREEN_DIRECTIONS = {
  topDown: { before: 'above', after: 'below' },
  bottomUp: { before: 'below', after: 'above' },
  leftToRight: { before: 'left', after: 'right' },
} as const;

const DIRECTION_ICONS = {
  above: ArrowUpFromLine,
  below: ArrowDownFromLine,
  left: ArrowLeftFromLine,
  right: ArrowRightFromLine,
};

const INSERT_SIDES: readonly InsertSide[] = ['before', 'after'];

export function InsertLinesForm({
  axis,
  rowDirection,
  disabled,
  onInsert,
}: InsertLinesFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxCount = axis === 'row' ? MAX_CHART_HEIGHT : MAX_CHART_WIDTH;
  const directions = SCREEN_DIRECTIONS[axis === 'row' ? rowDirection : 'leftToRight'];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ count: z.int().min(1).max(maxCount) })),
    defaultValues: { count: 1 },
    mode: 'onChange',
  });

  return (
    <View style={[styles.form, { borderColor: colors.border }]}>
      <ControlRow>
        <View>
          {INSERT_SIDES.map((side) => (
            <ListRow
              key={side}
              icon={DIRECTION_ICONS[directions[side]]}
              label={t(`chartTools.lines.insert.${side}`)}
              description={t(`chartTools.lines.${directions[side]}`)}
              disabled={disabled}
              onPress={handleSubmit(({ count }) => onInsert(side, count))}
            />
          ))}
        </View>
        <FormStepper
          control={control}
          name="count"
          label={t(`chartTools.${axis}.insertCount`)}
          min={1}
          max={maxCount}
          style={styles.count}
        />
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: SPACING.md, borderTopWidth: 1, borderBottomWidth: 1 },
  count: { paddingVertical: SPACING.lg },
});
