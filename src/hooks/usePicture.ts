import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useSkiaDisposal } from './useSkiaDisposal';

/**
 * Records the worklet `draw` on the UI thread whenever `input` changes. A null input gives an empty
 * picture. Shared values that `draw` captures do not trigger a recording.
 */
export function usePicture<Input>(
  input: Pick<DerivedValue<Input | null>, 'get'>,
  draw: (canvas: SkCanvas, input: Input) => void,
): DerivedValue<SkPicture> {
  const replacePicture = useSkiaDisposal();

  return useDerivedValue(() => {
    const inputValue = input.get();
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    if (inputValue !== null) draw(canvas, inputValue);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    replacePicture(picture);
    return picture;
  });
}
