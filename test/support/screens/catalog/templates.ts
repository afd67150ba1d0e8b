import { SAMPLE_TEMPLATES } from "../../../../dev/scenarios/sample-content";
import type { AppDriver } from "../app-driver";
import { defineScreens } from "../screen";
import { openCompose, openTemplates, writeMessage } from "../steps";

async function openEditor(app: AppDriver) {
  await openTemplates(app);
  await app.tapRow("Practice reminder");
  await app.waitForHeading("templates.editTitle");
}

export const TEMPLATE_SCREENS = [
  ...defineScreens(
    { scenario: "premium" },
    {
      async templates(app) {
        await openTemplates(app);
        await app.getRow("Practice reminder").waitFor();
      },
      async "templates-empty"(app) {
        await openTemplates(app);
        for (const { title } of SAMPLE_TEMPLATES) {
          await app.tapRow(title);
          await app.tapButton("templates.delete");
        }
        await app.waitForHeading("templates.emptyTitle");
        await app.root.getByRole("status").waitFor({ state: "detached" });
      },
      "template-editor": openEditor,
      async "template-editor-errors"(app) {
        await openTemplates(app);
        await app.tapButton("templates.newTitle");
        await app.tapButton("common.save");
        await app.waitForText("templates.bodyEmpty");
      },
      async "template-group-picker"(app) {
        await openEditor(app);
        await app.tapButton("templates.sendToGroup");
        await app.getRow("Book club").waitFor();
      },
      async "template-picker"(app) {
        await openCompose(app, "Family");
        await app.tapButton("templates.title");
        await app.getRow("Practice reminder").waitFor();
      },
      async "template-replace-question"(app) {
        await writeMessage(app, "Family", "See you soon");
        await app.tapButton("templates.title");
        await app.tapRow("Running late");
        await app.waitForHeading("compose.replaceTitle");
      }
    }
  ),
  ...defineScreens(
    { scenario: "free" },
    {
      async "templates-locked"(app) {
        await openTemplates(app);
        await app.waitForHeading("templates.lockedTitle");
      }
    }
  )
];
