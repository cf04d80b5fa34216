import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <>
      <Section isList>
        <ListRow
          icon={CircleQuestionMark}
          label={t('settings.help')}
          trailing={<ChevronRight size={20} color={colors.textMuted} />}
          onPress={() => navigation.navigate('Help')}
        />
      </Section>
      <View style={styles.about}>
        <AppText variant="label">{t('settings.version', { version: Constants.expoConfig?.version })}</AppText>
        <AppText variant="caption" weight="medium" color="textMuted" style={styles.privacy}>
          {t('settings.privacy')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACING.xs },
  privacy: { maxWidth: 320, textAlign: 'center' },
});
