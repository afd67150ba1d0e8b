import assert from "node:assert/strict";
import { test } from "node:test";
import { readComposer } from "test/support/screens/dev-controls";
import { sendTo, startCarpoolRun } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp } = setUpBrowser();

test("a one-by-one run resumes after a reload and texts each person once", () =>
  withApp({ scenario: "free" }, async (app) => {
    await startCarpoolRun(app, "Hi {name}!");
    const requests = [await sendTo(app, "Ben")];
    await app.waitForText("progress.sendTo", { name: "Daniel" });

    await app.restart();
    await app.tapButton("progress.resume");
    requests.push(await sendTo(app, "Daniel"), await sendTo(app, "Priya"));
    await app.waitForHeading("progress.completeTitle");

    assert.deepEqual(requests, [
      { phoneNumbers: ["+16285550114"], body: "Hi Ben!" },
      { phoneNumbers: ["+14155550190"], body: "Hi Daniel!" },
      { phoneNumbers: ["+16505550175"], body: "Hi Priya!" }
    ]);
  }));

test("a text that was open during a reload is marked and not repeated", () =>
  withApp({ scenario: "free" }, async (app) => {
    await startCarpoolRun(app, "Hi {name}!");
    await app.tapButton("progress.sendTo", { name: "Ben" });
    await readComposer(app);

    await app.restart();
    await app.tapButton("progress.resume");

    assert.match(await app.getRow("Ben Okafor").innerText(), /Result unknown/);
    assert.equal((await sendTo(app, "Daniel")).body, "Hi Daniel!");
  }));
