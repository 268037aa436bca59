import {
  differenceInDays,
  differenceInHours,
  differenceInMinutes,
  differenceInSeconds,
} from 'date-fns';

/** Formats a duration in its largest whole unit, such as `40 s` or `4 min`. */
export function formatAge(since: number, now: number): string {
  const amounts = [
    [differenceInDays(now, since), 'd'],
    [differenceInHours(now, since), 'h'],
    [differenceInMinutes(now, since), 'min'],
    [differenceInSeconds(now, since), 's'],
  ] as const;
  return amounts.find(([amount]) => amount > 0)?.join(' ') ?? 'now';
}
