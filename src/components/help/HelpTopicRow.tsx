import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

import type { HelpTopic } from './helpGroups';

export function HelpTopicRow({ topic: { key, icon: Icon } }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.row}>
      <View style={[styles.iconTile, { backgroundColor: colors.accentSurface }]}>
        <Icon size={20} color={colors.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{t(`help.topics.${key}.title`)}</AppText>
        <AppText color="textMuted">{t(`help.topics.${key}.text`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
  text: { flex: 1, gap: 2 },
});
