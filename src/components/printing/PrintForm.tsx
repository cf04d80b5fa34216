import { getLocales } from 'expo-localization';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineRangeFields } from '@/components/chartTools/LineRangeFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getWarpPlanInputs } from '@/components/weaving/getWarpPlanInputs';
import type { Chart } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import { parseLineRange } from '@/domain/lines/lineRange';
import { getDefaultPaperFormat, PAPER_FORMATS } from '@/domain/printing/paper';
import type { PrintJob, PrintOptions } from '@/domain/printing/printJob';
import { findPrintableRowRange, layOutPages, MAX_PAGE_COUNT } from '@/domain/printing/printPages';
import { useSetting } from '@/hooks/useSetting';

import { describePrintout } from './describePrintout';
import { PrintButtons } from './PrintButtons';
import { PrintPreview } from './PrintPreview';

const SWITCH_KEYS = ['hasSymbols', 'hasLargeCells', 'hasRowCounts', 'hasWarpPlan'] as const;

export function PrintForm({ name, chart }: { name: string; chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const [countDirection] = useSetting('countDirection');
  const [enteredRange, setEnteredRange] = useState<NumberRange>({ firstNumber: 1, lastNumber: chart.height });
  const [options, setOptions] = useState<PrintOptions>(() => ({
    paperFormat: getDefaultPaperFormat(getLocales()[0].regionCode),
    rowRange: enteredRange,
    hasLargeCells: false,
    hasSymbols: false,
    hasRowCounts: false,
    hasWarpPlan: true,
  }));
  const text = useMemo(() => describePrintout(t, name, chart, getWarpPlanInputs(chart)), [t, name, chart]);
  const job: PrintJob = { chart, options, countDirection, text };
  const pages = layOutPages(job);
  const shortenedRange = pages.length > MAX_PAGE_COUNT ? findPrintableRowRange(job) : null;
  const isValidRange = (rowRange: NumberRange): boolean => parseLineRange(chart, 'row', rowRange) !== null;

  function changeRange(rowRange: NumberRange): void {
    setEnteredRange(rowRange);
    if (isValidRange(rowRange)) setOptions({ ...options, rowRange });
  }

  const footer = shortenedRange ? (
    <Button
      label={t('weaving.print.useRows', { ...shortenedRange })}
      onPress={() => changeRange(shortenedRange)}
    />
  ) : (
    <PrintButtons job={job} disabled={!isValidRange(enteredRange)} />
  );

  return (
    <Sheet title={t('weaving.print.title')} footer={footer}>
      {shortenedRange ? (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('weaving.print.tooLongTitle')}
          message={t('weaving.print.tooLongMessage', { count: pages.length, max: MAX_PAGE_COUNT })}
        />
      ) : (
        <PrintPreview job={job} pages={pages} />
      )}
      <LineRangeFields axis="row" lineCount={chart.height} value={enteredRange} onChange={changeRange} />
      <SegmentedControl
        label={t('weaving.print.paper')}
        options={PAPER_FORMATS.map((value) => ({ value, label: t(`weaving.print.paperFormats.${value}`) }))}
        value={options.paperFormat}
        onChange={(paperFormat) => setOptions({ ...options, paperFormat })}
      />
      <View>
        {SWITCH_KEYS.map((key) => (
          <SwitchRow
            key={key}
            label={t(`weaving.print.options.${key}.label`)}
            description={t(`weaving.print.options.${key}.description`)}
            value={options[key]}
            onChange={(value) => setOptions({ ...options, [key]: value })}
          />
        ))}
      </View>
    </Sheet>
  );
}
