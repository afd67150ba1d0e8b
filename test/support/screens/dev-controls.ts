import type { Locator } from "playwright-core";
import type { MenuTab } from "../../../dev/session/session";
import type { AppDriver } from "./app-driver";

export const DEV_MENU_SELECTOR = '[aria-label="Open dev menu"]';

/** Sets the switch or the radio group `label` in the dev menu's `tab`. */
export async function setDevOption(
  { page }: AppDriver,
  tab: MenuTab,
  label: string,
  value: string | boolean
) {
  await page.locator(DEV_MENU_SELECTOR).click();
  const menu = page.getByRole("dialog", { name: "Dev menu" });
  await menu.getByRole("tab", { name: tab }).click();
  if (typeof value === "boolean") {
    await menu.getByRole("switch", { name: label }).setChecked(value);
  } else {
    await menu
      .getByRole("group", { name: label })
      .getByRole("radio", { name: value, exact: true })
      .click();
  }
  await closeDialog(menu, "Close");
}

export function answerContactsPrompt(
  { page }: AppDriver,
  answer: "Allow" | "Limited" | "Don't allow"
) {
  const prompt = page.getByRole("dialog", { name: "Contacts permission" });
  return closeDialog(prompt, answer);
}

/** Waits for the simulated composer, and returns what it was filled with. */
export async function readComposer(app: AppDriver) {
  const composer = getComposer(app);
  const body = await composer.getByTestId("composer-body").innerText();
  const phoneNumbers = await composer
    .getByTestId("composer-recipient")
    .allInnerTexts();
  return { phoneNumbers, body };
}

export function closeComposer(app: AppDriver, action: "Send" | "Cancel") {
  return closeDialog(getComposer(app), action);
}

function getComposer({ page }: AppDriver) {
  return page.getByRole("dialog", { name: "Messages" });
}

function closeDialog(dialog: Locator, buttonName: string) {
  return dialog.getByRole("button", { name: buttonName, exact: true }).click();
}
