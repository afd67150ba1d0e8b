import type { Page } from "playwright-core";

export interface RenderedText {
  text: string;
  /** Cut by an ellipsis, a line limit or the width of an input. */
  isTruncated: boolean;
  /** Extends past the viewport's sides or past an enclosing element. */
  isOverflowing: boolean;
  /** A word or a phone number wraps in the middle. */
  hasBrokenWord: boolean;
}

const APP_ROOT = "[data-testid=app-root]";
/** react-native-web sets `dir` on the element of each outermost `Text`. */
const TEXT_SELECTOR = `${APP_ROOT} [dir]:not(input, textarea, :has(div))`;
/** Absorbs subpixel rounding. */
const TOLERANCE_PX = 1;

/** Measures the text and the placeholders of the current page or drawer. */
export async function measureTexts(page: Page): Promise<RenderedText[]> {
  return [...(await measureLabels(page)), ...(await measurePlaceholders(page))];
}

export function readAccessibilityLabels(page: Page): Promise<string[]> {
  return page
    .locator(`${APP_ROOT} [aria-label]`)
    .evaluateAll((elements) => elements.map((item) => item.ariaLabel ?? ""));
}

function locateExposed(page: Page, selector: string) {
  return page
    .locator(`${selector}:not([aria-hidden=true], [aria-hidden=true] *)`)
    .filter({ visible: true });
}

function measureLabels(page: Page) {
  return locateExposed(page, TEXT_SELECTOR).evaluateAll(
    (elements, tolerance) =>
      elements.map((element) => {
        const box = element.getBoundingClientRect();
        let isOverflowing = false;
        let isInScrollContent = false;
        for (
          let parent = element.parentElement;
          parent;
          parent = parent.parentElement
        ) {
          const { display, overflowY } = getComputedStyle(parent);
          if (display === "contents") continue;
          const bounds = parent.getBoundingClientRect();
          isInScrollContent ||= overflowY === "auto" || overflowY === "scroll";
          const horizontalExcess = Math.max(
            bounds.left - box.left,
            box.right - bounds.right
          );
          const verticalExcess = isInScrollContent
            ? 0
            : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
          isOverflowing ||=
            Math.max(horizontalExcess, verticalExcess) > tolerance;
        }

        // Chinese, Japanese and Korean may wrap between any two characters.
        const wordPattern =
          /[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Hebr}]+|\(\d{3}\)\s\d{3}\D+\d{4}/gu;
        const hasBrokenWord = [...element.childNodes].some(
          (node) =>
            node instanceof Text &&
            [...node.data.matchAll(wordPattern)].some((word) => {
              const range = new Range();
              range.setStart(node, word.index);
              range.setEnd(node, word.index + word[0].length);
              const lineTops = [...range.getClientRects()].map(({ y }) => y);
              return new Set(lineTops).size > 1;
            })
        );

        // Tall glyphs exceed a line box slightly; a hidden line adds far more.
        const { fontSize } = getComputedStyle(element);
        const isTruncated =
          element.scrollWidth > element.clientWidth ||
          element.scrollHeight - element.clientHeight > parseFloat(fontSize);

        const text = element.textContent ?? "";
        return { text, isTruncated, isOverflowing, hasBrokenWord };
      }),
    TOLERANCE_PX
  );
}

function measurePlaceholders(page: Page) {
  return locateExposed(page, `${APP_ROOT} input[placeholder]`).evaluateAll(
    (inputs: HTMLInputElement[]) =>
      inputs
        .filter((input) => input.value === "")
        .map((input) => {
          // Only a value counts toward `scrollWidth`.
          input.value = input.placeholder;
          const isTruncated = input.scrollWidth > input.clientWidth;
          input.value = "";
          return {
            text: input.placeholder,
            isTruncated,
            isOverflowing: false,
            hasBrokenWord: false
          };
        })
  );
}
