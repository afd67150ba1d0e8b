import type { TranslationKey } from "core/i18n/translations";
import type { AppDriver } from "./app-driver";
import {
  answerContactsPrompt,
  closeComposer,
  readComposer,
  setDevOption
} from "./dev-controls";
import { waitForStableLayout } from "./stable-layout";

export async function completeOnboarding(
  app: AppDriver,
  answer: Parameters<typeof answerContactsPrompt>[1] = "Allow"
) {
  await app.tapButton("onboarding.continue");
  await answerContactsPrompt(app, answer);
}

export async function submitGroupName(app: AppDriver, name: string) {
  await app.tapButton("groups.newTitle");
  await app.fillField("groups.nameLabel", name);
  await app.tapButton("groups.createAction");
}

/** Searches first, because a small screen renders only the first rows. */
export async function openGroup(app: AppDriver, name: string) {
  await app.fillSearch(name);
  await app.tapRow(name);
  await app.getControl("button", "groupDetail.options").waitFor();
}

export async function openAssignContacts(app: AppDriver, groupName: string) {
  await openGroup(app, groupName);
  await app.tapButton("contacts.assignTitle");
  await app.waitForHeading("contacts.assignTitle");
}

export async function openCompose(app: AppDriver, groupName: string) {
  await app.fillSearch(groupName);
  await app.tapButton("groups.sendTo", { name: groupName });
  await app.waitForHeading("compose.title");
}

export async function writeMessage(
  app: AppDriver,
  groupName: string,
  body: string
) {
  await openCompose(app, groupName);
  await app.fillField("compose.messageLabel", body);
}

export function chooseOneByOne(app: AppDriver) {
  return app.tap(app.getControl("radio", "compose.individual"));
}

/** Starts a one-by-one send to Ben, Daniel and Priya in the `free` scenario. */
export async function startCarpoolRun(app: AppDriver, body: string) {
  await writeMessage(app, "Carpool", body);
  await chooseOneByOne(app);
  await app.tapButton("compose.send", { count: 3 });
}

/** Sends a run's next text, and returns what its composer was filled with. */
export async function sendTo(app: AppDriver, name: string) {
  await app.tapButton("progress.sendTo", { name });
  const request = await readComposer(app);
  await closeComposer(app, "Send");
  return request;
}

export function openTemplates(app: AppDriver) {
  return app.tap(app.getControl("tab", "templates.title"));
}

export async function openSetting(app: AppDriver, key: TranslationKey) {
  await app.tapButton("settings.title");
  await app.tapRow(app.t(key));
}

export function setDatabaseFault(app: AppDriver, fault: string) {
  return setDevOption(app, "Device", "Database fault", fault);
}

/** Leaves each open page and clears the group search. Expects no edits. */
export async function returnToGroups(app: AppDriver) {
  const groupsTab = app.getControl("tab", "groups.title");
  // In many languages a drawer's backdrop, which is first, also reads Close.
  const exitButton = app
    .getControl("button", "common.back")
    .or(app.getControl("button", "common.close"))
    .last();

  while (!(await groupsTab.isVisible())) {
    await app.tap(exitButton);
    await waitForDrawerClosed(app);
    await waitForStableLayout(app.page);
  }
  await groupsTab.click();
  await app.fillSearch("");
}

export function waitForDrawerClosed(app: AppDriver) {
  return app.root.getByRole("dialog").waitFor({ state: "detached" });
}
