import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import type { PrintJob, PrintPage } from '@/domain/printing/printJob';
import { drawPage } from '@/domain/printing/printPages';
import { SPACING } from '@/theme/layout';

import { PagePreview } from './PagePreview';

interface PrintPreviewProps {
  job: PrintJob;
  pages: readonly PrintPage[];
}

/** Shows the first page and the page count of each section. */
export function PrintPreview({ job, pages }: PrintPreviewProps): ReactElement {
  const { t } = useTranslation();
  const pageSections = pages.map(({ section }) => section);

  return (
    <Section cardStyle={styles.card}>
      {[...new Set(pageSections)].map((section) => {
        const firstPageIndex = pageSections.indexOf(section);
        const title = t(`weaving.print.sections.${section}`);
        const pageCountLabel = t('weaving.print.pageCount', {
          count: pageSections.lastIndexOf(section) - firstPageIndex + 1,
        });
        return (
          <View
            key={section}
            accessible
            role="group"
            aria-label={`${title}: ${pageCountLabel}`}
            style={styles.section}
          >
            <PagePreview
              shapes={drawPage(job, pages, firstPageIndex)}
              paperFormat={job.options.paperFormat}
            />
            <AppText variant="caption" isCompact style={styles.title}>
              {title}
            </AppText>
            <AppText variant="footnote" color="textMuted" isCompact>
              {pageCountLabel}
            </AppText>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    padding: SPACING.md,
    paddingHorizontal: 0,
  },
  section: { alignItems: 'center' },
  title: { marginTop: SPACING.sm },
});
