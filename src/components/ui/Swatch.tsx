import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

interface SwatchProps {
  hex: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** An outlined circle of one color. `style` can change its shape. */
export function Swatch({ hex, size, style }: SwatchProps): ReactElement {
  const { colors } = useTheme();
  const shapeStyle = { width: size, height: size, borderRadius: size / 2, borderWidth: 1 };

  return <View style={[shapeStyle, { backgroundColor: hex, borderColor: colors.outline }, style]} />;
}
