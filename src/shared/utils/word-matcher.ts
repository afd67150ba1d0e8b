import Fuse, { type IFuseOptions } from "fuse.js";

/** Returns the ascending indices of the texts that contain all of `words`. */
export type WordMatcher = (words: readonly string[]) => number[];

const FUSE_OPTIONS: IFuseOptions<string> = {
  useExtendedSearch: true,
  // The texts are already folded.
  isCaseSensitive: true,
  shouldSort: false
};

/** Fuse reads NUL in a pattern as "|", and has no escape for it. */
function replaceNul(text: string): string {
  return text.replaceAll("\0", "\uffff");
}

/** Quotes `word`, which has no whitespace, as an include-match term. */
function toIncludeTerm(word: string): string {
  return `'"${word.replaceAll("|", "\\|")}"`;
}

function findLongestWord(words: readonly string[]): string {
  return words.reduce(
    (longest, word) => (word.length > longest.length ? word : longest),
    ""
  );
}

function buildMatcher(texts: string[]): WordMatcher {
  // `Fuse.createIndex` would count every text's words for the norm `n`, which
  // only affects scores.
  const records = texts.map((v, i) => ({ v, i, n: 1 }));
  return (rawWords) => {
    const words = rawWords.map(replaceNul);
    // Fuse allocates several objects for every record that it visits, so it
    // gets only the records that can match.
    const longestWord = findLongestWord(words);
    const candidates = records.filter(({ v }) => v.includes(longestWord));
    // One character matches most records, and leaves Fuse nothing to decide.
    if (words.join("").length === 1) {
      return candidates.map(({ i }) => i);
    }
    const index = Fuse.parseIndex<string>({ keys: [], records: candidates });
    return new Fuse(texts, FUSE_OPTIONS, index)
      .search(words.map(toIncludeTerm).join(" "))
      .map((result) => result.refIndex);
  };
}

/** Creates a matcher that calls `getText` on `items` at its first use. */
export function createWordMatcher<T>(
  items: readonly T[],
  getText: (item: T) => string
): WordMatcher {
  let matcher: WordMatcher | undefined;
  return (words) => {
    matcher ??= buildMatcher(items.map((item) => replaceNul(getText(item))));
    return matcher(words);
  };
}

/** Returns the ascending union of two ascending lists of indices. */
export function mergeIndices(first: number[], second: number[]): number[] {
  if (first.length === 0 || second.length === 0) {
    return first.concat(second);
  }
  return [...new Set(first.concat(second))].sort((left, right) => left - right);
}
