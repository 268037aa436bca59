import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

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
