import { intervalToDuration } from 'date-fns/intervalToDuration';

/** "0:07". No take is as long as an hour. */
export function formatClock(totalSeconds: number): string {
  const { minutes = 0, seconds = 0 } = intervalToDuration({ start: 0, end: totalSeconds * 1000 });
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
