import { within } from "@testing-library/react-native";
import {
  BODY,
  CARLA,
  CARLA_NUMBER,
  failNextWrite,
  finishComposer,
  getComposerNumbers,
  openCompose,
  SEND_BUTTON,
  sendOneByOne,
  sendTogether,
  SENT_STATUS
} from "test/support/app/flows";
import {
  IS_IOS,
  restartApp,
  type InstallOptions
} from "test/support/app/launch";
import {
  doublePressButton,
  getButton,
  getHeading,
  getText,
  pressButton,
  queryButton,
  waitForDuration
} from "test/support/app/user";
import { ANA, ANA_NUMBER, BEN, BEN_NUMBER } from "test/support/store/contacts";

/** Longer than the delay before the next composer opens by itself. */
const AUTO_ADVANCE_TIMEOUT_MS = 2000;

/** Opens the progress page of a One by one send to Ana, Ben and Carla. */
async function startRun(options?: InstallOptions) {
  const services = await openCompose([ANA, BEN, CARLA], options);
  await sendOneByOne();
  return services;
}

function getRowStatus(name: string, status: string) {
  return within(getButton(name)).getByText(status);
}

test("the page shows who is next with their exact text, and waits for a tap", async () => {
  const { sms } = await startRun();
  await waitForDuration(AUTO_ADVANCE_TIMEOUT_MS);
  expect(getText("0 of 3")).toBeOnTheScreen();
  expect(getText("Hi Ana")).toBeOnTheScreen();
  expect(getRowStatus("Ana Silva", "Next")).toBeOnTheScreen();
  expect(getRowStatus("Ben Okafor", "Waiting")).toBeOnTheScreen();
  expect(sms.requests).toEqual([]);
});

test("Send tapped twice opens one composer", async () => {
  const services = await startRun();
  await doublePressButton("Send to Ana");
  expect(getComposerNumbers(services)).toEqual([[ANA_NUMBER]]);
  expect(services.sms.getOverlapCount()).toBe(0);
});

test("Retry for a failed write is withdrawn when the page closes", async () => {
  failNextWrite(await startRun());
  await pressButton("Send to Ana");
  expect(getButton("Retry")).toBeOnTheScreen();

  await pressButton("Close");
  expect(queryButton("Retry")).toBeNull();
});

test("the page shows its send again after another send was made above it", async () => {
  await openCompose([ANA, BEN], {
    groups: { Team: [ANA, BEN], Choir: [ANA] },
    sms: { isOpenFailing: true }
  });
  await sendOneByOne();
  await pressButton("Stop", "Send a message to Choir");
  await sendTogether();
  await pressButton("Resume", "Reopen", SEND_BUTTON);
  expect(getButton("Send to Ana")).toBeEnabled();
});

describe("the next composer", () => {
  const resultsThatWait = IS_IOS
    ? ([
        ["cancel", "Cancelled"],
        ["fail", "Failed"]
      ] as const)
    : ([["send", "Opened in Messages"]] as const);

  test.each(resultsThatWait)(
    "waits for a tap after %s, shown as %s",
    async (action, status) => {
      const services = await startRun();
      await pressButton("Send to Ana");
      await finishComposer(services, action);
      await waitForDuration(AUTO_ADVANCE_TIMEOUT_MS);
      expect(getRowStatus("Ana Silva", status)).toBeOnTheScreen();
      expect(getButton("Send to Ben")).toBeEnabled();
      expect(services.sms.requests).toHaveLength(1);
    }
  );

  if (IS_IOS) {
    test("opens by itself after a confirmed send", async () => {
      const services = await startRun();
      await pressButton("Send to Ana");
      await finishComposer(services, "send");
      await waitForDuration(AUTO_ADVANCE_TIMEOUT_MS);
      expect(services.sms.requests).toEqual([
        { phoneNumbers: [ANA_NUMBER], body: "Hi Ana" },
        { phoneNumbers: [BEN_NUMBER], body: "Hi Ben" }
      ]);
    });

    test.each(["Skip", "Stop"])(
      "does not open by itself after %s",
      async (label) => {
        const services = await startRun();
        await pressButton("Send to Ana");
        await finishComposer(services, "send");
        await pressButton(label);
        await waitForDuration(AUTO_ADVANCE_TIMEOUT_MS);
        expect(getComposerNumbers(services)).toEqual([[ANA_NUMBER]]);
      }
    );
  }
});

test("Skip marks the person and moves on", async () => {
  await startRun();
  await pressButton("Skip");
  expect(getRowStatus("Ana Silva", "Skipped")).toBeOnTheScreen();
  expect(getText("Hi Ben")).toBeOnTheScreen();
});

describe("the summary", () => {
  test("confirms a complete send, and Done leaves it", async () => {
    await openCompose([ANA, BEN], { sms: { action: "send" } });
    await sendOneByOne();
    await pressButton("Send to Ana");
    await (IS_IOS
      ? waitForDuration(AUTO_ADVANCE_TIMEOUT_MS)
      : pressButton("Send to Ben"));
    expect(getHeading("That's everyone")).toBeOnTheScreen();
    expect(getText(`${SENT_STATUS} · 2`)).toBeOnTheScreen();
    expect(queryButton("Send to the rest")).toBeNull();

    await pressButton("Done");
    expect(getHeading("Groups")).toBeOnTheScreen();
  });

  test("offers Send to the rest, which reaches only those left out", async () => {
    const services = await startRun({ sms: { action: "send" } });
    await pressButton("Send to Ana", "Skip", "Send to Carla");
    expect(getHeading("Some are still missing")).toBeOnTheScreen();
    expect(getText("Skipped · 1")).toBeOnTheScreen();

    await pressButton("Send to the rest");
    await waitForDuration(AUTO_ADVANCE_TIMEOUT_MS);
    await pressButton("Send to Ben");
    expect(getComposerNumbers(services)).toEqual([
      [ANA_NUMBER],
      [CARLA_NUMBER],
      [BEN_NUMBER]
    ]);
    expect(getHeading("That's everyone")).toBeOnTheScreen();
  });
});

describe("a stopped send", () => {
  async function stopAfterAna() {
    await startRun({ sms: { action: "send" } });
    await pressButton("Send to Ana", "Stop");
  }

  test("resumes from the banner on Groups", async () => {
    await stopAfterAna();
    expect(getText("Your send to Team isn't finished.")).toBeOnTheScreen();

    await pressButton("Resume");
    expect(getButton("Send to Ben")).toBeEnabled();
  });

  test("resumes from History", async () => {
    await stopAfterAna();
    await pressButton("History", "1 of 3 · Resume");
    expect(getButton("Send to Ben")).toBeEnabled();
  });

  test("loses its banner after Skip the rest", async () => {
    await stopAfterAna();
    await pressButton("Dismiss", "Skip the rest");
    expect(queryButton("Resume")).toBeNull();
  });
});

describe("after a kill while a composer is open", () => {
  async function resumeAfterKill() {
    const services = await startRun();
    await pressButton("Send to Ana");
    await restartApp(services);
    await pressButton("Resume");
    return services;
  }

  test("the run resumes with the next person, and shows the lost result", async () => {
    const services = await resumeAfterKill();
    expect(getRowStatus("Ana Silva", "Result unknown")).toBeOnTheScreen();
    expect(
      getText(/^Tutti was closed while a text was open/)
    ).toBeOnTheScreen();

    await pressButton("Send to Ben");
    expect(getComposerNumbers(services)).toEqual([[ANA_NUMBER], [BEN_NUMBER]]);
  });

  test("the lost text is repeated once the user confirms", async () => {
    const services = await resumeAfterKill();
    await pressButton("Ana Silva");
    expect(getHeading("Send to Ana Silva again?")).toBeOnTheScreen();

    await pressButton("Send again", "Send to Ana");
    expect(getComposerNumbers(services)).toEqual([[ANA_NUMBER], [ANA_NUMBER]]);
  });

  test("a Together send is in History with its result unknown", async () => {
    const services = await openCompose([ANA, BEN]);
    await sendTogether();
    await restartApp(services);
    await pressButton("History");
    expect(getRowStatus(BODY, "Result unknown")).toBeOnTheScreen();
  });
});
