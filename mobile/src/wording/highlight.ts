import { searchTermsOf, searchTextOf } from '@linnet/protocol';

export interface Stretch {
  text: string;
  matched: boolean;
}

/** How many letters an excerpt keeps before its first match, so that the match is in view. */
const LEAD = 24;

/** Whether the server's search would find this text. */
export function matches(text: string, query: string): boolean {
  const terms = searchTermsOf(query);
  return terms.length > 0 && terms.every((term) => searchTextOf(text).includes(term));
}

/** Rebuilds the text as search sees it, to trace each match back to the letters as written. */
function matchedPlaces(letters: string[], query: string): Set<number> {
  let searchText = '';
  const origins: number[] = [];
  letters.forEach((letter, place) => {
    const alone = searchTextOf(letter);
    const startsWord = searchTextOf((letters[place - 1] ?? '') + letter).endsWith(alone);
    searchText += startsWord ? alone : alone.trimStart();
    while (origins.length < searchText.length) origins.push(place);
  });

  // A term has only letters, digits and spaces, so it is safe as a pattern.
  const found = searchTermsOf(query).flatMap((term) => [
    ...searchText.matchAll(new RegExp(term, 'g')),
  ]);
  return new Set(found.flatMap(({ index, 0: term }) => origins.slice(index, index + term.length)));
}

/** The text on one line, from shortly before the first match, cut where matches start and end. */
export function excerpt(text: string, query: string): Stretch[] {
  const letters: string[] = text.replace(/\s+/g, ' ').match(/.\p{M}*/gu) ?? [];
  const places = matchedPlaces(letters, query);
  const first = letters.findIndex((_, place) => places.has(place));
  const start = excerptStart(letters, first);

  const stretches: Stretch[] = start > 0 ? [{ text: '…', matched: false }] : [];
  letters.slice(start).forEach((letter, offset) => {
    const matched = places.has(start + offset);
    const last = stretches.at(-1);
    if (last?.matched === matched) last.text += letter;
    else stretches.push({ text: letter, matched });
  });
  return stretches;
}

function excerptStart(letters: string[], firstMatch: number): number {
  if (firstMatch <= LEAD) return 0;
  const lead = letters.slice(firstMatch - LEAD, firstMatch);
  return firstMatch - LEAD + lead.indexOf(' ') + 1;
}
