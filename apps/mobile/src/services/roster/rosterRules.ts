import {
  bibNumberSchema,
  type ClubOpportunity,
  MAX_BIB_NUMBER,
  type RosterItem,
} from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';
import dayjs from 'dayjs';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';

/** By the phone's date, since a stored `opportunity` can be days old. */
export function hasEventStarted({ eventDate, isEventPast }: ClubOpportunity): boolean {
  return isEventPast || (eventDate !== null && !dayjs().isBefore(eventDate));
}

/** The lowest free number from `firstBibNumber`. After the highest number comes 1. */
export function findFreeBibNumber(items: RosterItem[], firstBibNumber: number): number {
  const usedNumbers = new Set(items.map((item) => item.bibNumber));
  let bibNumber = firstBibNumber;
  while (usedNumbers.has(bibNumber)) bibNumber++;
  return bibNumber > MAX_BIB_NUMBER && firstBibNumber > 1 ? findFreeBibNumber(items, 1) : bibNumber;
}

/** In ascending order. */
export function listDuplicateBibNumbers(items: RosterItem[]): number[] {
  const counts = countBy(compact(items.map((item) => item.bibNumber)));
  return Object.entries(counts).flatMap(([bibNumber, count]) =>
    count > 1 ? Number(bibNumber) : [],
  );
}

function normalizeWithoutSpaces(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** A number finds that bib. Other text finds a whole pass code, or every word in a name. */
export function searchRoster<Item extends RosterItem>(items: Item[], searchText: string): Item[] {
  const normalizedText = normalizeSearchText(searchText);
  if (normalizedText === '') return items;

  const { data: bibNumber } = bibNumberSchema.safeParse(normalizedText);
  if (bibNumber !== undefined) return items.filter((item) => item.bibNumber === bibNumber);

  const words = normalizedText.split(' ');
  return items.filter(({ player, trialPassCode }) => {
    const name = normalizeWithoutSpaces(player.displayName);
    return (
      words.every((word) => name.includes(word)) ||
      normalizeWithoutSpaces(trialPassCode) === words.join('')
    );
  });
}
