import type { Page } from "playwright-core";

const STABLE_FRAME_COUNT = 4;

/** Resolves once every drawer is on screen and nothing moves or fades in. */
export async function waitForStableLayout(page: Page): Promise<void> {
  const state = await page.evaluateHandle(() => ({
    layout: "",
    frameCount: 0
  }));
  // The predicate runs on each animation frame.
  await page.waitForFunction(
    ([previous, requiredFrameCount]) => {
      const layout = [...document.querySelectorAll("[dir], input, textarea")]
        .map((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [x, y, width, height].join();
        })
        .join();
      // A drawer waits below the viewport until its content is measured.
      const isDrawerPending = [
        ...document.querySelectorAll("[role=dialog] [role=heading]")
      ].some((heading) => heading.getBoundingClientRect().top >= innerHeight);
      const isAnimating = document
        .getAnimations()
        .some(
          ({ effect, playState }) =>
            playState === "running" &&
            effect?.getTiming().iterations !== Infinity
        );
      const isStable =
        layout === previous.layout && !isDrawerPending && !isAnimating;

      previous.layout = layout;
      previous.frameCount = isStable ? previous.frameCount + 1 : 0;
      return previous.frameCount >= requiredFrameCount;
    },
    [state, STABLE_FRAME_COUNT] as const
  );
  await state.dispose();
}
