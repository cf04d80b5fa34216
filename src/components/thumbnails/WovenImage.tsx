import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';

export type WovenImageState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; uri: string };

interface WovenImageProps {
  image: WovenImageState;
  /** Prefixes the test ids of the placeholders too. */
  testID: string;
  /** Android downsamples with `cover`, the default, but not with `fill`. */
  contentFit?: ImageContentFit;
  onError?: () => void;
}

/** Fills its parent with a rendered band, or with the placeholder for its state. */
export function WovenImage({ image, testID, contentFit = 'cover', onError }: WovenImageProps): ReactElement {
  const { colors } = useTheme();

  switch (image.status) {
    case 'loading':
      return (
        <View testID={`${testID}-loading`} style={[styles.fill, { backgroundColor: colors.surface }]}>
          <Skeleton style={styles.skeleton} />
        </View>
      );
    case 'failed':
      return (
        <View
          testID={`${testID}-failed`}
          style={[styles.fill, styles.centered, { backgroundColor: colors.control }]}
        >
          <ImageOff size={20} color={colors.textMuted} />
        </View>
      );
    case 'ready':
      return (
        <Image
          testID={testID}
          alt=""
          source={{ uri: image.uri }}
          recyclingKey={image.uri}
          cachePolicy="memory"
          contentFit={contentFit}
          contentPosition="top"
          onError={onError}
          style={styles.fill}
        />
      );
  }
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  skeleton: { flex: 1, borderRadius: 0 },
});
