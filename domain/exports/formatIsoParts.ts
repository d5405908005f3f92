/** The UTC fields of `utcDate` as "2026-09-11" and "07:05". */
export function formatIsoParts(utcDate: Date): { date: string; time: string } {
  const timestamp = utcDate.toISOString();
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}
