import { splitIntoBatches } from '../batches';
import { getStartTime, getWallClockDate } from '../calendar';
import type { Course, Program, Settings } from '../entities';
import { calculateSwolf } from '../laps/lapFigures';
import { calculatePace } from '../pace';
import { roundHalfUp } from '../rounding';
import { convertFromMetres, getWorkoutUnit } from '../units';
import { calculateCalories } from '../workouts/calories';
import type { WorkoutSummary } from '../workouts/summary';

import {
  CSV_LINE_BREAK,
  type CsvLocale,
  type CsvRow,
  escapeCellText,
  formatCsv,
  formatCsvLines,
} from './csv';
import { formatIsoParts } from './formatIsoParts';

/** Few enough to format within one frame. */
const PART_ROW_COUNT = 250;

const COLUMNS = [
  'date',
  'startTime',
  'mode',
  'style',
  'distance',
  'unit',
  'distanceM',
  'swimTime',
  'elapsedTime',
  'pace',
  'calories',
  'swolf',
  'poolLength',
  'program',
  'course',
] as const;

export type HistoryColumn = (typeof COLUMNS)[number];

interface History {
  summaries: WorkoutSummary[];
  programs: Record<string, Program>;
  courses: Record<string, Course>;
  settings: Pick<Settings, 'units' | 'weightKg'>;
}

/**
 * One row for each summary, rounded as the app shows it. The file is yielded in consecutive parts,
 * so that the caller can render between them.
 */
export function* generateHistoryCsv(
  history: History,
  locale: CsvLocale<HistoryColumn>,
): Generator<string> {
  yield formatCsv(COLUMNS, [], locale);
  for (const summaries of splitIntoBatches(history.summaries, PART_ROW_COUNT)) {
    const rows = summaries.map((summary) => buildRow(summary, history, locale));
    // `join` makes one flat string. With `+`, V8 would retain a rope with two nodes for each cell.
    yield [CSV_LINE_BREAK, formatCsvLines(COLUMNS, rows, locale)].join('');
  }
}

function buildRow(
  summary: WorkoutSummary,
  { programs, courses, settings }: History,
  { modes, styles }: CsvLocale<HistoryColumn>,
): CsvRow<HistoryColumn> {
  const { date, time } = formatIsoParts(getWallClockDate(getStartTime(summary)));
  const unit = getWorkoutUnit(summary, settings.units);
  const swolf = calculateSwolf(Object.values(summary.fullStrokeTotals));
  const program = summary.programId ? programs[summary.programId] : undefined;
  const course = summary.courseId ? courses[summary.courseId] : undefined;

  return {
    date,
    startTime: time,
    mode: modes[summary.mode],
    style: styles[summary.style],
    distance: roundHalfUp(convertFromMetres(summary.distanceM, unit)),
    unit,
    distanceM: roundHalfUp(summary.distanceM, 1),
    swimTime: summary.durationS,
    elapsedTime: summary.elapsedDurationS,
    pace: calculatePace(summary.durationS, summary.distanceM, unit),
    calories: roundHalfUp(calculateCalories(summary, settings.weightKg)),
    swolf: swolf && roundHalfUp(swolf),
    poolLength: summary.poolLength && roundHalfUp(summary.poolLength, 2),
    program: program && escapeCellText(program.name),
    course: course && escapeCellText(course.name),
  };
}
