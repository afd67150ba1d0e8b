import type { AppDriver } from "../app-driver";
import { setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import { openAssignContacts, openCompose, submitGroupName } from "../steps";

async function openPicker(app: AppDriver) {
  await openCompose(app, "Family");
  await app.tapButton("contacts.pickerTitle");
  await app.waitForText("contacts.selectAll");
}

async function typeNumbers(app: AppDriver, text: string) {
  await openPicker(app);
  await app.tapButton("contacts.typeNumbers");
  await app.fillField("contacts.numbersLabel", text);
}

export const CONTACT_SCREENS = [
  ...defineScreens(
    { scenario: "premium" },
    {
      async assign(app) {
        await openAssignContacts(app, "Book club");
        await app.waitForText("contacts.added");
      },
      async "assign-expanded"(app) {
        await openAssignContacts(app, "Soccer parents");
        await app.fillSearch("an");
        await app.tapButton("contacts.showNumbers", { name: "Ana Silva" });
        await app.waitForText("phoneLabels.work");
      },
      async "assign-no-match"(app) {
        await openAssignContacts(app, "Family");
        await app.fillSearch("Zebedee");
        await app.waitForHeading("common.noMatchTitle");
      },
      async "assign-read-failure"(app) {
        await setDevOption(app, "Contacts", "Reads fail", true);
        await app.restart();
        await openAssignContacts(app, "Family");
        await app.waitForHeading("errors.loadTitle");
      },
      picker: openPicker,
      "picker-numbers": (app) =>
        typeNumbers(app, "(415) 555-0101\n+1 206 555 0102"),
      async "picker-numbers-error"(app) {
        await typeNumbers(app, "(415) 555-0101\nGrandma");
        await app.tapButton("contacts.addNumbers");
        await app.waitForText("contacts.numbersInvalid", { entry: "Grandma" });
      }
    }
  ),
  ...defineScreens(
    { scenario: "denied" },
    {
      async "assign-denied"(app) {
        await submitGroupName(app, "Neighbors");
        await app.waitForHeading("contacts.deniedTitle");
      }
    }
  )
];
