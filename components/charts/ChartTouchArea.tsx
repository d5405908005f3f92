import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag that first moves this far sideways selects; one that first moves this far down scrolls. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartSelection {
  /** Summarises the chart for screen readers. */
  accessibilityLabel: string;
  /** Describes the selected item for screen readers. */
  selectionText?: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

interface ChartTouchAreaProps extends ChartSelection {
  itemCount: number;
  findItemIndex: (point: { x: number; y: number }) => number;
}

/** Selects an item by tap, by drag or by a screen reader's swipe. A second tap clears it. */
export function ChartTouchArea({
  accessibilityLabel,
  selectionText,
  selectedIndex,
  onSelect,
  itemCount,
  findItemIndex,
  children,
}: PropsWithChildren<ChartTouchAreaProps>): ReactNode {
  const lastIndex = itemCount - 1;
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((point) => {
      const index = findItemIndex(point);
      onSelect(index === selectedIndex ? null : index);
    });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((point) => onSelect(findItemIndex(point)));

  function selectAdjacentItem({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') {
      onSelect(selectedIndex === null ? 0 : Math.min(selectedIndex + 1, lastIndex));
    } else {
      onSelect(selectedIndex === null ? lastIndex : Math.max(selectedIndex - 1, 0));
    }
  }

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS derives no trait from `role="slider"`, so VoiceOver would not offer the actions.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={itemCount}
        aria-valuenow={selectedIndex === null ? 0 : selectedIndex + 1}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentItem}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
