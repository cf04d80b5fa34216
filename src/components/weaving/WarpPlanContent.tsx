import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPreview } from '@/components/thumbnails/ChartPreview';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme/layout';

import { describeWarpPlan } from './describeWarpPlan';
import { FigureGrid } from './FigureGrid';
import { useWarpPlanForm } from './useWarpPlanForm';
import { WarpDraft } from './WarpDraft';
import { WarpPlanFields } from './WarpPlanFields';
import { YarnRow } from './YarnRow';

interface WarpPlanContentProps {
  chartId: string;
  initialChart: Chart;
}

export function WarpPlanContent({ chartId, initialChart }: WarpPlanContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowLayout = useWindowLayout();
  // Each keystroke saves a new Chart with the same cells, which would be scanned and rendered again.
  const [chart] = useState(initialChart);
  const form = useWarpPlanForm(chartId, chart);
  const { headings, warning, warpEnds, shedLabels, totals, results, yarns, assumptions } = describeWarpPlan(
    t,
    chart,
    form.inputs,
  );

  /** While a field is invalid, the computed values do not correspond to what the form shows. */
  const hideIfStale = (value: string): string => (form.hasErrors ? t('weaving.plan.noValue') : value);

  return (
    <>
      {warning !== null && <Banner icon={TriangleAlert} tone="warning" message={warning} />}
      <Section cardStyle={styles.summary}>
        <ChartPreview chart={chart} width={60} />
        <View style={styles.totals}>
          <FigureGrid figures={totals} columnCount={totals.length} />
        </View>
      </Section>
      <Section title={headings.draft}>
        <WarpDraft palette={chart.palette} warpEnds={warpEnds} shedLabels={shedLabels} />
      </Section>
      <WarpPlanFields chart={chart} form={form} />
      <Section title={headings.results} cardStyle={{ backgroundColor: colors.accentSurface }}>
        <FigureGrid
          figures={results.map(({ label, value }) => ({ label, value: hideIfStale(value) }))}
          columnCount={windowLayout === 'phone' ? 2 : results.length}
        />
      </Section>
      <Section title={headings.yarn}>
        {yarns.map((yarn) => (
          <YarnRow
            key={yarn.paletteIndex}
            hex={chart.palette[yarn.paletteIndex].hex}
            yarn={{ ...yarn, length: hideIfStale(yarn.length) }}
          />
        ))}
      </Section>
      <Section title={headings.assumptions}>
        {assumptions.map((assumption) => (
          <AppText key={assumption} variant="caption" weight="medium" color="textMuted">
            {assumption}
          </AppText>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, padding: SPACING.md },
  totals: { flex: 1 },
});
