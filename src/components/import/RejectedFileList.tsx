import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeProblem, getProblemTitle } from '@/components/storage/describeProblem';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/contexts/ThemeContext';
import type { RejectedFile } from '@/domain/import/importPlan';
import { SPACING } from '@/theme/layout';

const MAX_LISTED_FILE_COUNT = 20;

export function RejectedFileList({ files }: { files: readonly RejectedFile[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Section title={t('storage.import.rejectedFiles', { count: files.length })}>
      {files.slice(0, MAX_LISTED_FILE_COUNT).map(({ fileName, problem }, index) => (
        <View key={index} accessible style={styles.row}>
          <FileX size={22} color={colors.danger} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={2}>
              {fileName}
            </AppText>
            <AppText variant="caption" color="danger">
              {getProblemTitle(t, problem)}
            </AppText>
            <AppText variant="caption" weight="medium" color="textMuted">
              {describeProblem(t, problem)}
            </AppText>
          </View>
        </View>
      ))}
      {files.length > MAX_LISTED_FILE_COUNT && (
        <AppText variant="caption" color="textMuted">
          {t('storage.import.moreFiles', { count: files.length - MAX_LISTED_FILE_COUNT })}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
