import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WeaveTypeSample } from '@/components/thumbnails/WeaveTypeSample';
import { AppText } from '@/components/ui/AppText';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { WEAVE_TYPES, type WeaveType } from '@/domain/chart/chart';
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from '@/theme/layout';

interface WeaveTypePickerProps {
  value: WeaveType;
  onChange: (weaveType: WeaveType) => void;
}

const SAMPLE_HEIGHT = 62;
const RING_WIDTH = 2;
/** The window width, at the default text size, below which "Supplementary" does not fit three columns. */
const THREE_COLUMN_MIN_WIDTH = 350;

export function WeaveTypePicker({ value, onChange }: WeaveTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth =
    Math.min(width, MAX_SHEET_WIDTH) / fontScale < THREE_COLUMN_MIN_WIDTH ? '50%' : '33.33%';

  return (
    <View style={styles.picker}>
      <FieldLabel>{t('library.form.structure')}</FieldLabel>
      <View role="radiogroup" aria-label={t('library.form.structure')} style={styles.options}>
        {WEAVE_TYPES.map((weaveType) => (
          <Touchable
            key={weaveType}
            role="radio"
            aria-label={t(`common.weaveTypes.${weaveType}`)}
            aria-checked={weaveType === value}
            onPress={() => onChange(weaveType)}
            style={[styles.option, { width: columnWidth }]}
          >
            <View style={[styles.ring, weaveType === value && { borderColor: colors.accent }]}>
              <View style={[styles.card, { backgroundColor: colors.surface }]}>
                <WeaveTypeSample weaveType={weaveType} height={SAMPLE_HEIGHT} />
                <View style={styles.caption}>
                  <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.5} style={styles.label}>
                    {t(`common.weaveTypes.${weaveType}`)}
                  </AppText>
                </View>
              </View>
            </View>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" weight="medium" color="textMuted">
        {t(`library.form.weaveTypeDescriptions.${value}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  option: { padding: 2 },
  ring: {
    flexGrow: 1,
    padding: 1,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.card + RING_WIDTH + 1,
  },
  card: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  caption: { flexGrow: 1, minHeight: 42, justifyContent: 'center', paddingVertical: 3 },
  label: { textAlign: 'center' },
});
