import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/theme/layout';

interface SidePanelHeadingProps {
  title: string;
  actionLabel: string;
  actionAccessibilityLabel: string;
  disabled?: boolean;
  onActionPress: () => void;
}

export function SidePanelHeading({
  title,
  actionLabel,
  actionAccessibilityLabel,
  disabled,
  onActionPress,
}: SidePanelHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" isCompact>
        {title}
      </AppText>
      <Button
        variant="text"
        size="small"
        label={actionLabel}
        aria-label={actionAccessibilityLabel}
        disabled={disabled}
        onPress={onActionPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the button's padding, so that its text aligns with the panel's content.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.lg,
  },
});
