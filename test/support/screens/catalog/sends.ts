import { closeComposer, readComposer, setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import {
  sendTo,
  setDatabaseFault,
  startCarpoolRun,
  writeMessage
} from "../steps";

const CARPOOL_BODY = "Hi {name}, we leave at 7:45 tomorrow.";

export const SEND_SCREENS = [
  ...defineScreens(
    { scenario: "premium" },
    {
      async "progress-one-by-one"(app) {
        await app.tapButton("progress.resume");
        await app.waitForText("progress.sendTo", { name: "Ivan" });
      },
      async "progress-batches"(app) {
        await writeMessage(app, "Choir", "Rehearsal is in the hall tonight.");
        await app.tapRow(app.t("compose.together"), "radio");
        await app.tapRow(app.t("compose.batchSize", { size: 10 }), "radio");
        await app.tapButton("compose.send", { count: 32 });
        await app.tapButton("progress.sendBatch", { index: 1 });
        await closeComposer(app, "Send");
        await app.waitForText("progress.sendBatch", { index: 2 });
      },
      async "progress-lost-result"(app) {
        await app.tapButton("progress.resume");
        await app.tapButton("progress.sendTo", { name: "Ivan" });
        await readComposer(app);
        await app.restart();
        await app.tapButton("progress.resume");
        await app.waitForText("progress.unconfirmedHint");
      },
      async history(app) {
        await app.tapButton("history.title");
        await app.getRow("Family").waitFor();
      },
      async "recovery-render-error"(app) {
        await setDevOption(app, "Device", "History fails to render", true);
        await app.tapButton("history.title");
        await app.waitForHeading("errors.crashTitle");
      },
      async "history-load-failure"(app) {
        await app.waitForText("progress.resume");
        await setDatabaseFault(app, "read");
        await app.tapButton("history.title");
        await app.waitForHeading("errors.loadTitle");
      }
    }
  ),
  ...defineScreens(
    { scenario: "free" },
    {
      async "progress-summary"(app) {
        await startCarpoolRun(app, CARPOOL_BODY);
        for (const name of ["Ben", "Daniel", "Priya"]) await sendTo(app, name);
        await app.waitForHeading("progress.completeTitle");
      },
      async "progress-summary-partial"(app) {
        await startCarpoolRun(app, CARPOOL_BODY);
        await app.tapButton("progress.skip");
        for (const name of ["Daniel", "Priya"]) await sendTo(app, name);
        await app.waitForHeading("progress.partialTitle");
      },
      async "history-empty"(app) {
        await app.tapButton("history.title");
        await app.waitForHeading("history.emptyTitle");
      }
    }
  )
];
