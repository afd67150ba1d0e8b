import { setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import { chooseOneByOne, openCompose, writeMessage } from "../steps";

const BODY = "Dinner at ours on Sunday, 6 pm. Who's in?";
const PERSONAL_BODY =
  "Hi {name}, Saturday's match moves to 10:30 on the north field. Bring the blue shirts!";

export const COMPOSE_SCREENS = [
  ...defineScreens(
    { scenario: "premium" },
    {
      compose: (app) => writeMessage(app, "Family", BODY),
      async "compose-empty"(app) {
        await openCompose(app, "Street party");
        await app.waitForText("compose.needsMessage");
      },
      async "compose-batches"(app) {
        await writeMessage(app, "Choir", BODY);
        await app.tapRow(app.t("compose.batchSize", { size: 10 }), "radio");
      },
      async "compose-one-by-one"(app) {
        await writeMessage(app, "Soccer parents", PERSONAL_BODY);
        await chooseOneByOne(app);
        await app.waitForText("compose.individualHint");
      },
      async "compose-cannot-send"(app) {
        await setDevOption(app, "Device", "Can send texts", false);
        await writeMessage(app, "Family", BODY);
        await app.waitForText("compose.cannotSend");
      },
      async "compose-mode-question"(app) {
        await writeMessage(app, "Family", BODY);
        await app.tapButton("compose.send", { count: 6 });
        await app.waitForHeading("compose.modeTitle");
      },
      async "compose-token-question"(app) {
        await writeMessage(app, "Family", PERSONAL_BODY);
        await app.tapButton("compose.send", { count: 6 });
        await app.waitForHeading("compose.tokenTitle");
      },
      async "compose-all-recipients"(app) {
        await openCompose(app, "Choir");
        await app.tapButton("compose.more", { amount: 27 });
        await app.waitForHeading("counts.recipients", { count: 32 });
      },
      async "compose-discard"(app) {
        await writeMessage(app, "Family", BODY);
        await app.tapButton("common.close");
        await app.waitForHeading("discard.title");
      }
    }
  ),
  ...defineScreens(
    { scenario: "free" },
    {
      async "compose-free-limit"(app) {
        await writeMessage(app, "Family", BODY);
        await app.waitForText("compose.overFreeLimit", { max: 5, excess: 1 });
      }
    }
  ),
  ...defineScreens(
    { scenario: "large", contacts: 300 },
    {
      async "compose-over-100"(app) {
        await writeMessage(app, "Volunteers", BODY);
        await app.waitForText("compose.largeSend", { max: 100 });
      }
    }
  )
];
