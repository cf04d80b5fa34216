import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg, Text } from 'react-native-svg';

import { getDrawingSize, PAPER_POINT_SIZES, type PaperFormat } from '@/domain/printing/paper';
import { replaceSmallText } from '@/domain/printing/previewShapes';
import { INK_COLORS, type Shape } from '@/domain/printing/shapes';
import { SHADOWS } from '@/theme/layout';
import { FONT_FAMILIES } from '@/theme/typography';

interface PagePreviewProps {
  shapes: readonly Shape[];
  paperFormat: PaperFormat;
}

const PAGE_WIDTH = 92;

export function PagePreview({ shapes, paperFormat }: PagePreviewProps): ReactElement {
  const paperSize = PAPER_POINT_SIZES[paperFormat];
  const { width, height } = getDrawingSize(paperFormat);

  return (
    <View aria-hidden style={[styles.paper, { aspectRatio: paperSize.width / paperSize.height }]}>
      <Svg width={PAGE_WIDTH} height={(PAGE_WIDTH * height) / width} viewBox={`0 0 ${width} ${height}`}>
        {replaceSmallText(shapes).map((shape, shapeIndex) =>
          shape.kind === 'path' ? (
            <Path
              key={shapeIndex}
              d={shape.d}
              fill={shape.fill}
              stroke={shape.stroke}
              strokeWidth={shape.strokeWidth}
            />
          ) : (
            <Text
              key={shapeIndex}
              x={shape.x}
              y={shape.y}
              fill={shape.fill}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={shape.fontSize}
              textAnchor={shape.textAnchor}
            >
              {shape.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: PAGE_WIDTH, backgroundColor: INK_COLORS.paper, borderRadius: 4, boxShadow: SHADOWS.raised },
});
