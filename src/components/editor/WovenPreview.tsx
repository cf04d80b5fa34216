import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorWovenPanel } from '@/components/woven/EditorWovenPanel';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

/** About the duration of the screen transition. */
const MOUNT_DELAY_MS = 400;

/** Mounts the woven view after a delay, so that its surface, bitmap and shader do not delay the chart. */
export function WovenPreview(): ReactElement {
  const { colors } = useTheme();
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsMounted(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={[styles.preview, { backgroundColor: colors.surface }]}>
      {isMounted && <EditorWovenPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
