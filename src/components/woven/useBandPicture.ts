import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { BandPlacement } from '@/domain/woven/bandViewport';
import { usePicture } from '@/hooks/usePicture';
import { useSkiaDisposal } from '@/hooks/useSkiaDisposal';
import { drawPlacedBand, type PlacedBand } from '@/rendering/woven/drawPlacedBand';
import type { WovenBand } from '@/rendering/woven/wovenBand';

interface BandPictureControl {
  /** Empty until `setBand` is called. */
  picture: DerivedValue<SkPicture>;
  /** Takes ownership of `band` and redraws, with no React render. */
  setBand: (band: WovenBand) => void;
}

export function useBandPicture(placement: DerivedValue<BandPlacement>): BandPictureControl {
  const pixelRatio = PixelRatio.get();
  const currentBand = useSharedValue<WovenBand | null>(null);
  const replaceColorImage = useSkiaDisposal();
  const replaceGroundImage = useSkiaDisposal();

  const setBand = useCallback(
    (band: WovenBand) =>
      scheduleOnUI(() => {
        'worklet';
        currentBand.set(band);
        replaceColorImage(band.colorImage);
        replaceGroundImage(band.groundImage);
      }),
    [currentBand, replaceColorImage, replaceGroundImage],
  );

  const placedBand = useDerivedValue<PlacedBand | null>(() => {
    const band = currentBand.get();
    return band && { band, placement: placement.get(), pixelRatio };
  });

  return { picture: usePicture(placedBand, drawPlacedBand), setBand };
}
