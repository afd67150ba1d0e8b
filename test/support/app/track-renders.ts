import { getText } from "./user";

/**
 * Returns the function that lists those of `texts` that rendered again since
 * this call. Each render gives a host element a new props object.
 */
export function trackRenders(texts: string[]) {
  const initialProps = texts.map((text) => getText(text).props);
  return function getRenderedTexts() {
    return texts.filter(
      (text, index) => getText(text).props !== initialProps[index]
    );
  };
}
