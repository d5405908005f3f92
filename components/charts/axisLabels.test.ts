import { layOutLabels, listSlotLabels } from './axisLabels';

const YEAR_LABELS = listSlotLabels(
  ['2021', '2022', '2023', '2024', '2025', '2026'].map((label) => ({ label })),
);

describe('layOutLabels', () => {
  it.each([
    { plotWidth: 300, expected: ['2021', '2022', '2023', '2024', '2025', '2026'] },
    { plotWidth: 150, expected: ['2022', '2024', '2026'] },
    { plotWidth: 30, expected: ['2026'] },
  ])('keeps $expected in a plot of width $plotWidth', ({ plotWidth, expected }) => {
    expect(layOutLabels(YEAR_LABELS, plotWidth).map(({ text }) => text)).toEqual(expected);
  });

  it('moves a label at the edge of the plot inwards', () => {
    expect(layOutLabels([{ position: 1, text: '2026' }], 300)).toMatchObject([{ centerX: 293 }]);
  });
});
