import type { LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertHsbToHex, MAX_HSB, type HsbChannel, type HsbColor } from '@/domain/colors/hsb';

import { GradientSlider } from './GradientSlider';

interface HsbSlidersProps {
  hsb: HsbColor;
  onChange: (channel: HsbChannel, value: number) => void;
}

const CHANNELS: readonly HsbChannel[] = ['hue', 'saturation', 'brightness'];
const HUE_COLORS = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000'] as const;

function getTrackColors(hsb: HsbColor, channel: HsbChannel): LinearGradientProps['colors'] {
  if (channel === 'hue') return HUE_COLORS;
  return [
    convertHsbToHex({ ...hsb, [channel]: 0 }),
    convertHsbToHex({ ...hsb, [channel]: MAX_HSB[channel] }),
  ];
}

export function HsbSliders({ hsb, onChange }: HsbSlidersProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      {CHANNELS.map((channel) => (
        <GradientSlider
          key={channel}
          label={t(`chartTools.colors.${channel}.label`)}
          value={hsb[channel]}
          valueText={t(`chartTools.colors.${channel}.value`, { value: hsb[channel] })}
          max={MAX_HSB[channel]}
          trackColors={getTrackColors(hsb, channel)}
          thumbColor={convertHsbToHex(channel === 'hue' ? { ...MAX_HSB, hue: hsb.hue } : hsb)}
          onChange={(value) => onChange(channel, value)}
        />
      ))}
    </View>
  );
}
