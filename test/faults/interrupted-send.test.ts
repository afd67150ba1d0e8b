import { selectLatestUnfinishedRecord } from "store/sends/selectors";
import {
  getTextedNumbers,
  launchWithGroup,
  sendAllBatches
} from "test/support/store/actions";
import { createContacts } from "test/support/store/contacts";
import { readStoredData } from "test/support/store/stored-data";
import { advanceTime, SYSTEMS } from "test/support/store/test-app";

// Each test runs one whole send for every step.
jest.setTimeout(120_000);

const CONTACTS = createContacts(12);
const NUMBERS = CONTACTS.map(({ phoneNumbers }) => phoneNumbers[0].number);

/**
 * Restarts `app` so that it is killed before its `killStep`th step from then on.
 * A step is a database statement, or the user's confirmation of a composer.
 */
async function scheduleKill(app, killStep) {
  const { services } = app;
  const { open: openComposer } = services.sms;
  let stepCount = -Infinity;

  function interceptStep(runStep) {
    return (...parameters) => {
      if (++stepCount !== killStep) return runStep(...parameters);
      app.kill();
      return new Promise(() => {});
    };
  }

  services.sms.open = interceptStep(openComposer);
  services.openDatabase = async () => {
    const { execute, query } = await services.database.open();
    return { execute: interceptStep(execute), query: interceptStep(query) };
  };
  // The store copies the services when it is created.
  await app.restart();
  stepCount = 0;
  return { isKilled: () => stepCount >= killStep };
}

async function getNumbersByStatus(app, statuses) {
  const { sends } = await readStoredData(app);
  return sends
    .flatMap(({ batches }) => batches)
    .filter(({ status }) => statuses.includes(status))
    .flatMap(({ recipients }) => recipients)
    .map(({ phoneNumber }) => phoneNumber);
}

describe.each(SYSTEMS)("a kill at any step of a send to 12 on %s", (system) => {
  test.each([
    ["one by one", { mode: "individual" }, 12],
    ["in batches of 10", { batchSize: 10 }, 2]
  ])(
    "%s texts nobody twice and drops nobody",
    async (_title, draft, batchCount) => {
      let killStep = 1;
      for (; ; killStep++) {
        const app = await launchWithGroup(CONTACTS, { system });
        const tapSend = async () =>
          sendAllBatches(app, await app.createGroupSend(draft));
        const { isKilled } = await scheduleKill(app, killStep);
        void tapSend();
        await advanceTime();
        if (!isKilled()) break;

        await app.restart();
        const unfinished = selectLatestUnfinishedRecord(app.getState());
        if (unfinished) await sendAllBatches(app, unfinished.id);
        // Before the first commit, History is empty and the user sends again.
        else if ((await readStoredData(app)).sends.length === 0)
          await tapSend();

        const texted = getTextedNumbers(app);
        const reached = await getNumbersByStatus(app, ["sent", "unknown"]);
        const unconfirmed = await getNumbersByStatus(app, ["unconfirmed"]);
        expect(texted).toEqual([...new Set(texted)]);
        expect(texted).toEqual(expect.arrayContaining(reached));
        expect([...reached, ...unconfirmed].sort()).toEqual(NUMBERS);
        expect(unconfirmed.length).toBeLessThanOrEqual(draft.batchSize ?? 1);
      }
      // Each batch has two transactions and a composer.
      expect(killStep).toBeGreaterThan(batchCount * 7);
    }
  );
});
