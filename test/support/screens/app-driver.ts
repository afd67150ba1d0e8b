import type { Locator, Page } from "playwright-core";
import { getDirection, type Language } from "core/i18n/languages";
import type { TranslationKey } from "core/i18n/translations";
import {
  createTranslator,
  type Translate,
  type TranslationValues
} from "core/i18n/translator";
import { waitForSession } from "../preview/open-scenario";
import { waitForStableLayout } from "./stable-layout";

type Role = Parameters<Page["getByRole"]>[0];

const SWIPE_START_INSET = 40;
const SWIPE_STEP_COUNT = 12;

/** Operates the app by role and by its labels in `language`. */
export class AppDriver {
  readonly t: Translate;
  /** Excludes the dev menu and the simulated system dialogs. */
  readonly root: Locator;

  constructor(
    readonly page: Page,
    readonly language: Language
  ) {
    this.t = createTranslator(language).t;
    this.root = page.getByTestId("app-root");
  }

  getControl(role: Role, key: TranslationKey, values?: TranslationValues) {
    return this.root.getByRole(role, {
      name: createTextPattern(this.t(key, values))
    });
  }

  getText(key: TranslationKey, values?: TranslationValues) {
    return this.root
      .getByText(createTextPattern(this.t(key, values)))
      .filter({ visible: true });
  }

  /** The row, or other control with `role`, that shows `text`. */
  getRow(text: string, role: Role = "button") {
    return this.root.getByRole(role).filter({ hasText: text });
  }

  async tap(control: Locator) {
    await this.waitUntilStationary(control);
    await control.click();
  }

  tapButton(key: TranslationKey, values?: TranslationValues) {
    return this.tap(this.getControl("button", key, values));
  }

  tapRow(text: string, role?: Role) {
    return this.tap(this.getRow(text, role));
  }

  fillField(key: TranslationKey, text: string) {
    return this.fill(this.getControl("textbox", key), text);
  }

  fillSearch(query: string) {
    return this.fill(this.root.getByRole("searchbox"), query);
  }

  waitForText(key: TranslationKey, values?: TranslationValues) {
    return this.getText(key, values).first().waitFor();
  }

  waitForHeading(key: TranslationKey, values?: TranslationValues) {
    return this.getControl("heading", key, values).waitFor();
  }

  /** Drags `row` from its end edge by `distance`, and keeps it pressed. */
  async dragRow(row: Locator, distance: number) {
    await row.scrollIntoViewIfNeeded();
    await waitForStableLayout(this.page);
    const { x, y, width, height } = await getBoundingBox(row);
    const sign = getDirection(this.language) === "rtl" ? 1 : -1;
    const startX = x + width / 2 - sign * (width / 2 - SWIPE_START_INSET);
    const centerY = y + height / 2;

    await this.page.mouse.move(startX, centerY);
    await this.page.mouse.down();
    await this.page.mouse.move(startX + sign * distance, centerY, {
      steps: SWIPE_STEP_COUNT
    });
  }

  /** Swipes `row` toward its start edge, far enough to remove it. */
  async swipeRow(row: Locator) {
    await this.dragRow(row, 200);
    await this.page.mouse.up();
  }

  /** Acts as a kill and restart: stored data and the fakes' state remain. */
  async restart() {
    await this.page.reload();
    await waitForSession(this.page);
  }

  private async fill(field: Locator, text: string) {
    await this.waitUntilStationary(field);
    await field.fill(text);
  }

  /** Playwright would otherwise scroll to a control that is still sliding in. */
  private async waitUntilStationary(control: Locator) {
    await control.waitFor();
    await waitForStableLayout(this.page);
  }
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

/** Matches all of `text`, with any spaces and any nesting of its isolates. */
function createTextPattern(text: string) {
  const source = text
    .replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")
    .replace(/\s+/g, "\\s+")
    .replace(/[\u2068\u2069]/g, "$&+");
  return new RegExp(`^${source}$`);
}
