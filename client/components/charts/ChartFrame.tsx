import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface ChartFrameProps extends Omit<ViewProps, 'children'> {
  height: number;
  children: (width: number) => ReactNode;
}

/** Reserves a chart's height, and renders the chart once its width is measured. */
export function ChartFrame({ height, children, ...viewProps }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures 0; unmounting the chart then would repeat its animation.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={{ height }}
      {...viewProps}
    >
      {width > 0 && children(width)}
    </View>
  );
}
