import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { TILE_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';
import type { ColorToken } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

interface TileFrameProps extends PropsWithChildren {
  width: number;
  background?: ColorToken;
}

const MIN_LARGE_TILE_WIDTH = 72;

/** A rounded 3:4 tile. Its outline keeps a band visible on a background of the band's own color. */
export function TileFrame({ width, background = 'surface', children }: TileFrameProps): ReactElement {
  const { colors } = useTheme();
  const height = width * TILE_HEIGHT_RATIO;
  const borderRadius = width < MIN_LARGE_TILE_WIDTH ? RADIUS.small : RADIUS.medium;

  return (
    <View style={[styles.frame, { width, height, borderRadius, backgroundColor: colors[background] }]}>
      {children}
      <View style={[styles.outline, { borderRadius, borderColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, opacity: 0.55 },
});
