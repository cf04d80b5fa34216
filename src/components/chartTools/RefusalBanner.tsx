import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Refusal } from './refusals';

export function RefusalBanner({ title, message }: Refusal): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="alert">
      <Banner icon={TriangleAlert} tone="warning" title={title} message={message} />
    </View>
  );
}
