import type { Recipient } from "core/database/schema";
import { countSegments } from "shared/utils/segments";

export const NAME_TOKEN = "{name}";

/** Also matches the token as keyboards alter it: `{Name}`, `{ name }`, `｛name｝`. */
const TOKEN_SOURCE = String.raw`[{｛] ?name ?[}｝]`;
const TOKEN = new RegExp(`(${TOKEN_SOURCE})`, "gi");
/** A token with its Japanese or Korean honorific, which cannot stand alone. */
const ADDRESS = `${TOKEN_SOURCE}(?: ?(?:さん|さま|様|ちゃん|くん|님|씨)へ?)?`;
const COMMAS = ",，、،";
const PUNCTUATION = `${COMMAS}.。!！?？؟:：;；`;
/** A token that opens a line or a sentence, and the letter that follows it. */
const LEADING_TOKEN = new RegExp(
  String.raw`(^ *|[.!?؟] +|[。！？¡¿] *)${ADDRESS} ?[${PUNCTUATION}–—-]* *(\p{L}?)`,
  "gimu"
);
/** A token with the separators that only served to introduce it. */
const TRAILING_TOKEN = new RegExp(
  `[${COMMAS}]? ?${ADDRESS}(?=[${PUNCTUATION})]|$)`,
  "gim"
);
const INNER_TOKEN = new RegExp(`${ADDRESS} ?`, "gi");

export function hasNameToken(body: string) {
  return body.search(TOKEN) !== -1;
}

/** Splits `body` so that the parts at odd indices are the tokens. */
export function splitAtNameTokens(body: string) {
  return body.split(TOKEN);
}

/** Removes every token and repairs the spacing and punctuation around it. */
export function removeNameTokens(body: string): string {
  if (!hasNameToken(body)) return body;
  const text = body
    .replace(
      LEADING_TOKEN,
      (_match, prefix: string, letter: string) => prefix + letter.toUpperCase()
    )
    .replace(TRAILING_TOKEN, "")
    .replace(INNER_TOKEN, "")
    .trim();
  // A removal can join the halves of another token, as in `{na{name}me}`.
  return removeNameTokens(text);
}

export function personalizeBody(body: string, firstName: string) {
  // A replacer function keeps `$&` in a name literal.
  return firstName
    ? body.replace(TOKEN, () => firstName)
    : removeNameTokens(body);
}

/**
 * The first names that can give the longest text: the longest of each
 * encoding, since one Unicode name makes the whole text Unicode.
 */
export function findLongestNames(recipients: readonly Recipient[]): string[] {
  const namesByEncoding = new Map<string, string>();
  for (const name of new Set(recipients.map(({ firstName }) => firstName))) {
    const { encoding } = countSegments(name);
    if (name.length >= (namesByEncoding.get(encoding)?.length ?? 0)) {
      namesByEncoding.set(encoding, name);
    }
  }
  return [...namesByEncoding.values()];
}

/** The most characters and the most segments that any of `names` gives. */
export function measureLongestText(body: string, names: readonly string[]) {
  const texts = hasNameToken(body)
    ? names.map((name) => personalizeBody(body, name))
    : [];
  const counts = (texts.length > 0 ? texts : [body]).map(countSegments);
  return {
    characterCount: Math.max(...counts.map((count) => count.characterCount)),
    segmentCount: Math.max(...counts.map((count) => count.segmentCount))
  };
}
