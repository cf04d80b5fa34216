import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

interface SkiaResource {
  dispose(): void;
}

function disposeResource(resource: SkiaResource): void {
  resource.dispose();
}

/**
 * Returns a worklet that takes ownership of a resource and disposes the one it owned before. The last
 * one is disposed on unmount.
 */
export function useSkiaDisposal(): (resource: SkiaResource | null) => void {
  const ownedResource = useSharedValue<SkiaResource | null>(null);

  const replaceResource = useCallback(
    (resource: SkiaResource | null) => {
      'worklet';
      const previousResource = ownedResource.get();
      ownedResource.set(resource);
      // Disposing on the UI thread would race with a React commit that reads the resource.
      if (previousResource) scheduleOnRN(disposeResource, previousResource);
    },
    [ownedResource],
  );

  useEffect(() => () => scheduleOnUI(replaceResource, null), [replaceResource]);

  return replaceResource;
}
