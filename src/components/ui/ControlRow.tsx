import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/layout';

const MIN_COLUMN_WIDTH = 130;

/** Lays out buttons or fields in equal columns, and stacks them when large text needs the width. */
export function ControlRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
