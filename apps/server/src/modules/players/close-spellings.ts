import { createSpellingMatcher, foldSpelling, normalizeSearchText } from '@lucarne/geo';
import { sql } from 'kysely';

import type { Database } from '../../database/client';

const MAX_WORD_COUNT = 4;
const MAX_CANDIDATE_COUNT = 100;
/** Each spelling costs one search. */
const MAX_SPELLING_COUNT = 8;
/** `player_name_words` has no shorter word. */
const MIN_WORD_LENGTH = 3;

interface Spelling {
  text: string;
  distance: number;
}

function selectClosest(spellings: Spelling[]): Spelling[] {
  return spellings
    .toSorted((first, second) => first.distance - second.distance)
    .slice(0, MAX_SPELLING_COUNT);
}

/** Every way to write `word` as two, such as "jean" and "pierre" for "jeanpierre". */
function listSplits(word: string): string[][] {
  return Array.from({ length: word.length - 1 }, (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);
}

/** The words of players' names that resemble `word`, contain it, or are in `parts`. */
async function listCandidates(database: Database, word: string, parts: string[]) {
  const foldedWord = foldSpelling(word);
  const { rows } = await sql<{ word: string }>`
    (select word from player_name_words
      where word % ${word} or word % ${foldedWord} or get_consonants(word) = get_consonants(${word})
      order by least(word <-> ${word}, word <-> ${foldedWord}), word limit ${MAX_CANDIDATE_COUNT})
    union (select word from player_name_words where word like ${`%${word}%`}
      order by length(word), word limit ${MAX_SPELLING_COUNT})
    union (select word from player_name_words where word = any(${parts}))
    order by word
  `.execute(database);
  return rows.map((row) => row.word);
}

async function listWordSpellings(database: Database, word: string): Promise<Spelling[]> {
  if (word.length < MIN_WORD_LENGTH) return [{ text: word, distance: 0 }];

  const splits = listSplits(word);
  const candidates = await listCandidates(database, word, splits.flat());
  const getDistance = createSpellingMatcher(word);
  const completions = candidates.includes(word)
    ? [word]
    : candidates.filter((text) => text.includes(word));
  const spellings = completions.map((text) => ({ text, distance: 0 }));
  for (const parts of splits.filter((split) => split.every((part) => candidates.includes(part)))) {
    spellings.push({ text: parts.join(' '), distance: 0 });
  }
  for (const text of candidates.filter((candidate) => !completions.includes(candidate))) {
    const distance = getDistance(text);
    if (distance !== null) spellings.push({ text, distance });
  }
  return spellings;
}

/**
 * Other spellings of `name`, the closest first. They come from every player's name, whoever may see
 * it, so they are search terms only and never part of a response.
 */
export async function listCloseSpellings(database: Database, name: string): Promise<string[]> {
  const typedName = normalizeSearchText(name);
  const words = typedName.split(' ');
  if (words.length > MAX_WORD_COUNT) return [];

  const spellingsByWord = await Promise.all(words.map((word) => listWordSpellings(database, word)));
  let spellings: Spelling[] = [{ text: '', distance: 0 }];
  for (const wordSpellings of spellingsByWord) {
    spellings = selectClosest(
      spellings.flatMap((prefix) =>
        wordSpellings.map(({ text, distance }) => ({
          text: `${prefix.text} ${text}`.trim(),
          distance: prefix.distance + distance,
        })),
      ),
    );
  }
  return spellings.map(({ text }) => text).filter((text) => text !== typedName);
}
