/** Scripts in which one character is a clearer monogram than two. */
const SINGLE_INITIAL_SCRIPTS = /[\u0600-\u06FF\u3040-\u9FFF\uAC00-\uD7AF]/;

/** The first letters of the first two words. Empty if no word has one. */
export function getInitials(name: string) {
  const initials = name
    .normalize("NFC")
    .split(/\s+/)
    .flatMap((word) => word.match(/^\P{N}*?(\p{L})/u)?.[1] ?? [])
    .map((letter) => letter.toUpperCase());
  const initialCount = SINGLE_INITIAL_SCRIPTS.test(initials[0] ?? "") ? 1 : 2;
  return initials.slice(0, initialCount).join("");
}

/** Maps `seed` to a stable index below `count`. */
export function hashToIndex(seed: string, count: number) {
  let hash = 0;
  for (let index = 0; index < seed.length; index++) {
    hash = (hash * 31 + seed.charCodeAt(index)) % 1_000_003;
  }
  return hash % count;
}
