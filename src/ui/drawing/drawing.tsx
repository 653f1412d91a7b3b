import type { ReactNode } from 'react';
import { Path, Rect, Svg, Text } from 'react-native-svg';

import type { Shape } from './shapes';

export function Drawing({
  shapes,
  width,
  height,
}: {
  shapes: readonly Shape[];
  width: number;
  height: number;
}): ReactNode {
  return (
    <Svg width={width} height={height} aria-hidden>
      {shapes.map(renderShape)}
    </Svg>
  );
}

function renderShape(shape: Shape, index: number): ReactNode {
  switch (shape.kind) {
    case 'rect':
      return <Rect key={index} {...shape} />;
    case 'path':
      return <Path key={index} {...shape} />;
    case 'text':
      return (
        <Text key={index} {...shape}>
          {shape.content}
        </Text>
      );
  }
}
