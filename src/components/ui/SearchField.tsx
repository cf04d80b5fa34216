import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { BaseTextInput } from './BaseTextInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onFocusChange,
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <FieldFrame isFocused={isFocused} style={style}>
      <View style={styles.icon}>
        <Search size={20} color={colors.textMuted} />
      </View>
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 14, paddingRight: SPACING.sm },
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
});
