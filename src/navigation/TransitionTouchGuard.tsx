import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { TouchBlocker } from '@/components/ui/TouchBlocker';
import type { RootStackParamList } from '@/types/navigation';

/**
 * Android delivers touches to a screen that is still animating in, where the second tap of a double tap
 * would paint a cell, advance a row or go back again.
 */
export function TransitionTouchGuard({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const [transitionCount, setTransitionCount] = useState(0);

  useEffect(
    () => navigation.addListener('transitionStart', () => setTransitionCount((count) => count + 1)),
    [navigation],
  );

  return (
    <>
      {children}
      {transitionCount > 0 && <TouchBlocker key={transitionCount} />}
    </>
  );
}
