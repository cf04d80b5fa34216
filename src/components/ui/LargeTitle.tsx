import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
}

export function LargeTitle({ title, subtitle }: LargeTitleProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
