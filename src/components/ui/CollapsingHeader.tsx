import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground } from './HeaderBackground';
import { ScreenHeader } from './ScreenHeader';

/** The scroll offset past which the large title is under the header. */
export const TITLE_COLLAPSE_OFFSET = 12;

interface CollapsingHeaderProps extends PropsWithChildren {
  title: string;
  isCollapsed: boolean;
}

/** A `ScreenHeader` over scrolling content. It shows its title and background only while collapsed. */
export function CollapsingHeader({ title, isCollapsed, children }: CollapsingHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isCollapsed && <HeaderBackground />}
      <ScreenHeader title={isCollapsed ? title : undefined}>{children}</ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
