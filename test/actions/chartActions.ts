import { fireEventAsync, screen } from '@testing-library/react-native';

/** Swipes down on a chart as with a screen reader. With nothing selected, it selects the last item. */
export async function selectPreviousChartItem(chartName: string | RegExp) {
  const chart = screen.getByRole('adjustable', { name: chartName });
  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
}
