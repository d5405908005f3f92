import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { createProjection, type Projection, type Size } from '../../domain/map/projection';
import type { Region } from '../../domain/map/region';

interface MeasuredProjection {
  /** Null without a region, and while the view has no area. */
  projection: Projection | null;
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Projects `region` into the view that is given `onLayout`. */
export function useProjection(region: Region | null): MeasuredProjection {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const hasArea = size.width > 0 && size.height > 0;

  return {
    projection: region && hasArea ? createProjection(region, size) : null,
    size,
    onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
  };
}
