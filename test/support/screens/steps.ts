import type { TranslationKey } from "core/i18n/translations";
import type { AppDriver } from "./app-driver";
import { answerContactsPrompt, setDevOption } from "./dev-controls";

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
  await app.getControl("button", "groupDetail.send").waitFor();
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
