import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';

import type { Refusal } from './refusals';

export function RefusalBanner({ title, message }: Refusal): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert">
      <Banner icon={TriangleAlert} tone="warning" title={title} message={message} />
    </View>
  );
}
