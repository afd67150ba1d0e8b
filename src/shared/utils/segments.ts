import { countCharacters } from "./text";

export interface SegmentInfo {
  encoding: "gsm7" | "unicode";
  /** Code points. A character that takes two code units counts once. */
  characterCount: number;
  segmentCount: number;
}

/** Code units per segment. A multipart message loses some to its header. */
const SEGMENT_CAPACITY = {
  gsm7: { single: 160, multipart: 153 },
  unicode: { single: 70, multipart: 67 }
};

/** The default alphabet and the extension table of 3GPP TS 23.038. */
const NOT_GSM7 = /[^\n\f\r -_a-~¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ€]/;
const GSM7_EXTENSION_CHARACTERS = /[\f[\\\]^{|}~€]/g;

/** An extension character takes two code units, exactly as a surrogate pair. */
const SURROGATE_PAIR = "\ud800\udc00";
const HIGH_SURROGATE = /[\ud800-\udbff]/;

function countEncodedSegments(
  codeUnits: string,
  capacity: { single: number; multipart: number }
): number {
  if (codeUnits.length <= capacity.single) {
    return codeUnits === "" ? 0 : 1;
  }
  let segmentCount = 1;
  let segmentStart = 0;
  while (codeUnits.length - segmentStart > capacity.multipart) {
    segmentStart += capacity.multipart;
    if (HIGH_SURROGATE.test(codeUnits.charAt(segmentStart - 1))) {
      segmentStart -= 1;
    }
    segmentCount += 1;
  }
  return segmentCount;
}

/**
 * Returns the encoding of `text` and the number of SMS segments it takes.
 * A character of two code units is never split between segments.
 */
export function countSegments(text: string): SegmentInfo {
  const encoding = NOT_GSM7.test(text) ? "unicode" : "gsm7";
  const codeUnits =
    encoding === "gsm7"
      ? text.replace(GSM7_EXTENSION_CHARACTERS, SURROGATE_PAIR)
      : text;
  return {
    encoding,
    characterCount: countCharacters(text),
    segmentCount: countEncodedSegments(codeUnits, SEGMENT_CAPACITY[encoding])
  };
}
