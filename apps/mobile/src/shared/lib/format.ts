import { KG_PER_TONNE, MINUTE } from '@port-tally/domain';
import { format } from 'date-fns/format';
import { i18n } from '../i18n';
import { type Moment, siteWallClock } from './site-time';

const figures = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 3 });

function inSiteZone(pattern: string): (at: Moment, timeZone: string) => string {
  return (at, timeZone) => format(siteWallClock(at, timeZone), pattern);
}

export const formatTime = inSiteZone('HH:mm');
export const formatClock = inSiteZone('HH:mm:ss');
export const formatDate = inSiteZone('d MMM yyyy');
export const formatDateTime = inSiteZone('d MMM HH:mm');
export const formatTimestamp = inSiteZone('d MMM yyyy HH:mm:ss');

/** The time alone for today at the site; with the date for any other day. */
export function formatWhen(at: Moment, timeZone: string, now: Moment = Date.now()): string {
  const today = formatDate(at, timeZone) === formatDate(now, timeZone);
  return (today ? formatTime : formatDateTime)(at, timeZone);
}

function formatDuration(ms: number): string {
  const allMinutes = Math.floor(Math.max(0, ms) / MINUTE);
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  if (hours >= 48) return i18n.t('duration.days', { days: Math.floor(hours / 24) });
  if (hours === 0) return i18n.t('duration.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', { hours, minutes });
}

/** A moment ahead of `now`, as a fast clock gives, reads "just now". */
export function formatAge(at: Moment, now: Moment = Date.now()): string {
  const ms = new Date(now).getTime() - new Date(at).getTime();
  return ms < MINUTE ? i18n.t('age.now') : i18n.t('age.past', { duration: formatDuration(ms) });
}

export function formatCount(count: number): string {
  return figures.format(count);
}

export function formatKg(kg: number): string {
  return i18n.t('unit.kg', { value: formatCount(kg) });
}

/** Keeps three decimals, so no kilogram is rounded away. */
export function formatTonnes(tonnes: number): string {
  return i18n.t('unit.tonnes', { value: formatCount(tonnes) });
}

export function formatKgAsTonnes(kg: number): string {
  return formatTonnes(kg / KG_PER_TONNE);
}

/** Short facts on one line. Those that are absent leave no gap. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
