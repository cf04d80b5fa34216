import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
