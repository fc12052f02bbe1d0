import type { Bike, DistanceUnit, EventKind, Nickname, ServiceEvent } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatShortDate, formatTime } from '@/domain/dates';
import { formatPersonName } from '@/domain/displayNames';
import { formatEventTitle, getChainLabel } from '@/domain/eventTitles';
import { joinDetails } from '@/domain/joinDetails';
import { formatDistance } from '@/domain/units';
import { EVENT_ICONS } from '@/features/chains/eventIcons';
import { CHAIN_KIND_ICONS, REMINDER_ICONS } from '@/features/common/icons';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<EventKind, Appearance> = {
  wax: { icon: CHAIN_KIND_ICONS.wax, tone: 'brand' },
  oil: { icon: CHAIN_KIND_ICONS.oil, tone: 'brand' },
  degrease: { icon: EVENT_ICONS.degrease, tone: 'brand' },
  fit: { icon: EVENT_ICONS.fit, tone: 'brand' },
  shelve: { icon: EVENT_ICONS.shelve, tone: 'brand' },
  replace_quick_link: { icon: EVENT_ICONS.replace_quick_link, tone: 'brand' },
  measure_wear: { icon: 'ruler', tone: 'brand' },
  check: { icon: 'check', tone: 'ok' },
  resolve: { icon: 'flag-checkered', tone: 'ok' },
  flag: { icon: 'flag-outline', tone: 'critical' },
  ride: { icon: 'bike', tone: 'neutral' },
  retire: { icon: EVENT_ICONS.retire, tone: 'neutral' },
  set_preset: { icon: 'tune-variant', tone: 'neutral' },
  change_kind: { icon: 'autorenew', tone: 'neutral' },
};

export function getEventAppearance({ kind, reminderType }: ServiceEvent): Appearance {
  const appearance = APPEARANCES[kind];
  return reminderType ? { ...appearance, icon: REMINDER_ICONS[reminderType] } : appearance;
}

export function formatActorName(event: ServiceEvent, nicknames: Nickname[]): string {
  return formatPersonName(event.actorId, event.actorName, nicknames);
}

/** "Alex Rivera · Hot wax · after 288 km · link split". */
export function formatEventByline(
  event: ServiceEvent,
  bike: Bike,
  unit: DistanceUnit,
  nicknames: Nickname[],
): string {
  const name = formatActorName(event, nicknames);
  if (event.kind === 'flag') return t('timeline.detail.flaggedBy', { name });
  return joinDetails(name, ...listDetails(event, bike, unit));
}

/** The `note` of a flag or a resolve is already its title. */
export function getEventNote(event: ServiceEvent): string | null {
  return event.kind === 'flag' || event.kind === 'resolve' ? null : event.note;
}

/** Identifies an entry inside a sentence: “Waxed Chain A” (8 Jan, 18:20). */
export function formatEventReference(
  event: ServiceEvent,
  bike: Bike,
  unit: DistanceUnit,
  now: Date,
): string {
  return t('timeline.entry', {
    title: formatEventTitle(event, bike, unit),
    date: formatShortDate(event.at, now),
    time: formatTime(event.at),
  });
}

function listDetails(event: ServiceEvent, bike: Bike, unit: DistanceUnit): (string | null)[] {
  const { fittedChainId, quickLinkSplits, ...distances } = event.prevCounters;
  const formatGap = (distanceM?: number) =>
    distanceM
      ? preventLineBreaks(t('timeline.detail.after', { distance: formatDistance(distanceM, unit) }))
      : null;
  switch (event.kind) {
    case 'wax':
    case 'oil':
      return [
        event.presetName,
        formatGap(distances.distanceSinceApplyM),
        event.quickLinkSplit ? preventLineBreaks(t('timeline.detail.linkSplit')) : null,
      ];
    case 'degrease':
      return [formatGap(distances.distanceSinceDegreaseM)];
    case 'check':
      return [event.reminderLabel, formatGap(distances.distanceSinceDoneM)];
    case 'fit':
      return fittedChainId && fittedChainId !== event.chainId
        ? [t('timeline.detail.toShelf', { chain: getChainLabel(bike, fittedChainId) })]
        : [];
    case 'ride':
      return fittedChainId && bike.chains.length > 1
        ? [t('timeline.detail.onChain', { chain: getChainLabel(bike, fittedChainId) })]
        : [];
    case 'replace_quick_link':
      return quickLinkSplits ? [t('timeline.detail.afterSplits', { count: quickLinkSplits })] : [];
    case 'measure_wear':
      return [t('timeline.detail.wear', { percent: event.wearPercent ?? 0 })];
    case 'set_preset':
      return [event.presetName];
    default:
      return [];
  }
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
