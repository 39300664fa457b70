import { UTCDateMini } from '@date-fns/utc/date/mini';

/** An ISO 8601 text, or milliseconds since 1970. */
export type Moment = string | number;

const clocks = new Map<string, Intl.DateTimeFormat>();

const CLOCK_FACE: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
};

function makeClock(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-GB', { ...CLOCK_FACE, timeZone });
  } catch {
    // An old Android lacks newer names, such as Europe/Kyiv. The handheld is at the site, so its own zone serves.
    return new Intl.DateTimeFormat('en-GB', CLOCK_FACE);
  }
}

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock = clocks.get(timeZone) ?? makeClock(timeZone);
  clocks.set(timeZone, clock);
  return clock;
}

/**
 * What the site's wall clock showed at a moment, as a date that date-fns formats without shifting it.
 * Not @date-fns/tz: on Hermes that needs Intl polyfills and a copy of the time zone database.
 */
export function siteWallClock(at: Moment, timeZone: string): Date {
  const shown = clockOf(timeZone).format(new Date(at));
  const [day = 1, month = 1, year = 0, hour = 0, minute = 0, second = 0] =
    shown.match(/\d+/g)?.map(Number) ?? [];
  // Some engines call midnight 24.
  return new UTCDateMini(year, month - 1, day, hour % 24, minute, second);
}
