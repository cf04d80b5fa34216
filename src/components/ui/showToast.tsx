import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Tone } from '@/theme/colors';
import { MAX_SHEET_WIDTH, SCREEN_MARGIN } from '@/theme/layout';

import { Banner, type BannerAction } from './Banner';

interface ToastOptions {
  title: string;
  message?: string;
  tone?: Tone;
  action?: BannerAction;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Returns a function that dismisses the toast early. */
export function showToast({ title, message, tone = 'success', action }: ToastOptions): () => void {
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <View role="alert" style={styles.toast}>
      <Banner
        icon={TONE_ICONS[tone]}
        title={title}
        message={message}
        tone={tone}
        action={dismissingAction}
        isFloating
      />
    </View>,
    { duration: action || message ? LONG_DURATION_MS : SHORT_DURATION_MS },
  );
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  return () => void toast.dismiss(toastId);
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: MAX_SHEET_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN },
});
