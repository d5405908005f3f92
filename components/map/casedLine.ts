import type { MapLine } from '../../services/map';

const CASING_WIDTH = 1.5;

/** `line` over a wider one in `casingColor`, which keeps it distinct on water and on land. */
export function createCasedLine(line: MapLine, casingColor: string): MapLine[] {
  const width = line.width + 2 * CASING_WIDTH;
  return [{ ...line, id: `${line.id}-casing`, color: casingColor, width }, line];
}
