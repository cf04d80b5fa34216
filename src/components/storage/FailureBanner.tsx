import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner, type BannerAction } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FailureBannerProps {
  title: string;
  message: string;
  action?: BannerAction;
  style?: StyleProp<ViewStyle>;
}

/** An error banner that screen readers announce when it appears. */
export function FailureBanner({ title, message, action, style }: FailureBannerProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="alert" style={style}>
      <Banner icon={CircleAlert} tone="danger" title={title} message={message} action={action} />
    </View>
  );
}
