import { createCasedLine } from '../../../components/map/casedLine';
import type { Colors } from '../../../context/theme';
import type { Coordinate } from '../../../domain/entities';
import type { MapLine } from '../../../services/map';

const TRACK_WIDTH = 4;
const SELECTION_WIDTH = 6;
/** Wide enough to show on both sides of a track that follows it closely. */
const COURSE_WIDTH = 18;
/** 40%, as the last byte of a hexadecimal colour. */
const COURSE_ALPHA = '66';

interface TrackPaths {
  track: Coordinate[];
  course?: Coordinate[];
  selection?: Coordinate[];
}

export function getCourseColor(colors: Colors): string {
  return `${colors.back}${COURSE_ALPHA}`;
}

/** From bottom to top: the planned course, the track, and the selected split's stretch. */
export function createTrackLines(
  { track, course, selection }: TrackPaths,
  colors: Colors,
): MapLine[] {
  const lines: MapLine[] = [];
  if (course) {
    lines.push({
      id: 'course',
      coordinates: course,
      color: getCourseColor(colors),
      width: COURSE_WIDTH,
    });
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
