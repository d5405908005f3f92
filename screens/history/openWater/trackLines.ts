import { createCasedLine } from '../../../components/map/casedLine';
import type { Colors } from '../../../context/theme';
import type { Coordinate } from '../../../domain/entities';
import type { MapLine } from '../../../services/map';

const TRACK_WIDTH = 4;
const SELECTION_WIDTH = 6;

export const COURSE_STROKE: Pick<MapLine, 'width' | 'dashPattern'> = {
  width: 2,
  dashPattern: [6, 5],
};

interface TrackPaths {
  track: Coordinate[];
  course?: Coordinate[];
  selection?: Coordinate[];
}

/** From bottom to top: the planned course, the track, and the selected split's stretch. */
export function createTrackLines(
  { track, course, selection }: TrackPaths,
  colors: Colors,
): MapLine[] {
  const lines: MapLine[] = [];
  if (course) {
    lines.push({ id: 'course', coordinates: course, color: colors.textPrimary, ...COURSE_STROKE });
  }
  const trackLine = { id: 'track', coordinates: track, color: colors.accent, width: TRACK_WIDTH };
  lines.push(...createCasedLine(trackLine, colors.background));
  if (selection) {
    const selectionLine = {
      id: 'selection',
      coordinates: selection,
      color: colors.trophy,
      width: SELECTION_WIDTH,
    };
    lines.push(...createCasedLine(selectionLine, colors.background));
  }
  return lines;
}
