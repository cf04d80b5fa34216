import {
  Skia,
  type SkParagraph,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { THEME_COLORS } from '@/theme/colors';

const FONT_FAMILY = 'Manrope';

export interface Caption {
  heading: string;
  detail: string;
}

export function createFontProvider(typeface: SkTypeface | null): SkTypefaceFontProvider {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  if (typeface) fontProvider.registerFont(typeface, FONT_FAMILY);
  return fontProvider;
}

/** Unlike `drawText`, a paragraph wraps and falls back to system fonts for emoji and other scripts. */
export function createCaptionParagraph(
  fontProvider: SkTypefaceFontProvider,
  { heading, detail }: Caption,
  fontSizes: Record<keyof Caption, number>,
): SkParagraph {
  const { textPrimary, textMuted } = THEME_COLORS.light;
  return Skia.ParagraphBuilder.Make({}, fontProvider)
    .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: fontSizes.heading, color: Skia.Color(textPrimary) })
    .addText(`${heading}\n`)
    .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: fontSizes.detail, color: Skia.Color(textMuted) })
    .addText(detail)
    .build();
}
