import { pairs, sum } from 'd3-array';

/** Widths at the axis font size, in points. */
const NARROW_CHARACTER_WIDTH = 6.5;
const WIDE_CHARACTER_WIDTH = 11;
/** The room that a label needs, relative to its width. */
const SPACING_FACTOR = 1.35;
/** How far a label may reach past an edge of the plot. */
const MAX_OVERHANG = 6;
/** Kana, kanji and their punctuation start here. */
const FIRST_WIDE_CHARACTER = '\u3000';

export interface AxisLabel {
  /** The label's centre, from 0 at the left edge of the plot to 1 at its right edge. */
  position: number;
  text: string;
}

interface PositionedLabel {
  text: string;
  centerX: number;
  width: number;
}

/** The centre of one of `slotCount` slots of equal width. */
export function getSlotPosition(slotIndex: number, slotCount: number): number {
  return (slotIndex + 0.5) / slotCount;
}

export function listSlotLabels(slots: { label?: string }[]): AxisLabel[] {
  return slots.flatMap(({ label }, index) =>
    label === undefined ? [] : { position: getSlotPosition(index, slots.length), text: label },
  );
}

function estimateLabelWidth(text: string): number {
  return sum(text, (character) =>
    character < FIRST_WIDE_CHARACTER ? NARROW_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH,
  );
}

/** Keeps the last label and every n-th before it, with the smallest n at which none overlap. */
export function layOutLabels(labels: AxisLabel[], plotWidth: number): PositionedLabel[] {
  const positionedLabels = labels.map((label) => positionLabel(label, plotWidth));
  for (let stride = 1; stride < labels.length; stride += 1) {
    const keptLabels = positionedLabels.filter(
      (_, index) => (labels.length - 1 - index) % stride === 0,
    );
    if (!hasOverlap(keptLabels)) return keptLabels;
  }
  return positionedLabels.slice(-1);
}

function positionLabel({ position, text }: AxisLabel, plotWidth: number): PositionedLabel {
  const width = estimateLabelWidth(text);
  const inset = width / 2 - MAX_OVERHANG;
  return {
    text,
    width,
    centerX: Math.max(inset, Math.min(position * plotWidth, plotWidth - inset)),
  };
}

function hasOverlap(labels: PositionedLabel[]): boolean {
  return pairs(labels).some(
    ([left, right]) =>
      right.centerX - left.centerX < ((left.width + right.width) / 2) * SPACING_FACTOR,
  );
}
