/** Simulates the system text size, which react-native-web lacks, as a phone applies it. */
import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** react-native-web's Text and TextInput are `forwardRef` objects. */
interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

const FONT_SCALE = 2;

function createScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling
    ? Math.min(FONT_SCALE, maxFontSizeMultiplier ?? FONT_SCALE)
    : 1;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function simulateLargeText(): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale: FONT_SCALE });

  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) =>
      renderUnscaled(
        { ...props, style: [props.style, createScaledStyle(props)] },
        ref,
      );
  }
}
