import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** The object that `forwardRef` returns, which react-native-web's Text and TextInput are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies the browser's font size setting as a phone applies its text size setting. */
export function installFontScaling(): void {
  const fontScale =
    Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderComponent = component.render;
    component.render = (props, ref) => renderComponent(scaleTextProps(props, fontScale), ref);
  }
}
