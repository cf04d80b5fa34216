import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import {
  FONT_FAMILIES,
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  /** One line with limited scaling, for bars and fixed-size controls. */
  isCompact?: boolean;
}

const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'title', 'count'];

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const hasLimitedScale = isCompact || LARGE_VARIANTS.includes(variant);

  return (
    <Text
      maxFontSizeMultiplier={hasLimitedScale ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
