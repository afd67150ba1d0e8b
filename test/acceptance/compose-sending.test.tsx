import {
  BODY,
  countRows,
  failNextWrite,
  finishComposer,
  openCompose,
  SAVE_ERROR,
  SEND_BUTTON,
  sendTogether,
  SENT_STATUS
} from "test/support/app/flows";
import {
  installApp,
  IS_IOS,
  openApp,
  renderApp
} from "test/support/app/launch";
import {
  dismissDrawer,
  doublePressButton,
  enterText,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  getTexts,
  pressButton,
  pressCheckbox,
  pressRadio,
  runAndSettle
} from "test/support/app/user";
import { ANA, ANA_NUMBER, BEN, BEN_NUMBER } from "test/support/store/contacts";

const MODE_QUESTION = "How should this group get your texts?";

describe("Send is disabled with its reason", () => {
  test("for a blank message", async () => {
    await openCompose([ANA]);
    await enterText("Message", " \n ");
    expect(getButton(SEND_BUTTON)).toBeDisabled();
    expect(getText("Write a message to send.")).toBeOnTheScreen();
  });

  test("for no recipients", async () => {
    await openCompose([]);
    await enterText("Message", BODY);
    expect(getButton("Send")).toBeDisabled();
    expect(getText("Add someone to send to.")).toBeOnTheScreen();
  });

  test("for an oversized message, which stays in the field", async () => {
    const body = "a".repeat(5001);
    await openCompose([ANA]);
    await enterText("Message", body);
    expect(getButton(SEND_BUTTON)).toBeDisabled();
    expect(
      getText("That's too long. The limit is 5,000 characters.")
    ).toBeOnTheScreen();
    expect(getField("Message")).toHaveDisplayValue(body);
  });

  test("on a device that cannot send texts", async () => {
    await openCompose([ANA], { sms: { isAvailable: false } });
    await enterText("Message", BODY);
    expect(getButton(SEND_BUTTON)).toBeDisabled();
    expect(getText("This device cannot send text messages")).toBeOnTheScreen();
  });

  test("until the first contacts read ends", async () => {
    const services = await installApp({ groups: { Team: [ANA] } });
    services.contacts.setState({ isReadPaused: true });
    await renderApp(services);
    await pressButton("Send a message to Team");
    await enterText("Message", BODY);
    expect(getButton(SEND_BUTTON)).toBeDisabled();
    expect(getText("Checking your contacts…")).toBeOnTheScreen();

    await runAndSettle(() =>
      services.contacts.setState({ isReadPaused: false })
    );
    expect(getButton(SEND_BUTTON)).toBeEnabled();
  });
});

test("the counter shows characters and segments", async () => {
  await openCompose([ANA]);
  await enterText("Message", "a".repeat(161));
  expect(getText("161 characters · 2 texts")).toBeOnTheScreen();
});

test("closing with a message asks first", async () => {
  await openCompose([ANA]);
  await enterText("Message", BODY);
  await pressButton("Close", "Keep editing");
  expect(getField("Message")).toHaveDisplayValue(BODY);
});

describe("Send", () => {
  test("opens the composer, then shows the result and goes back", async () => {
    const services = await openCompose([ANA, BEN]);
    await sendTogether();
    expect(services.sms.requests).toEqual([
      { phoneNumbers: [ANA_NUMBER, BEN_NUMBER], body: BODY }
    ]);

    await finishComposer(services, "send");
    expect(
      getText(IS_IOS ? "Message sent" : "Opened in Messages")
    ).toBeOnTheScreen();
    expect(getHeading("Groups")).toBeOnTheScreen();
  });

  test("tapped twice gives one composer and one History entry", async () => {
    const services = await openCompose([ANA]);
    await enterText("Message", BODY);
    await doublePressButton(SEND_BUTTON);
    await finishComposer(services, "send");
    expect(services.sms.requests).toHaveLength(1);

    await pressButton("History");
    expect(getTexts(/^Practice/)).toEqual([BODY]);
  });

  test("goes back only one page when Compose was closed meanwhile", async () => {
    const services = await openApp({ groups: { Team: [ANA] } });
    await pressButton("Team", "Send message");
    await sendTogether();
    await pressButton("Close");
    await finishComposer(services, "send");
    expect(getHeading("Team")).toBeOnTheScreen();
  });

  test("opens no composer after a failed write, until Retry", async () => {
    const services = await openCompose([ANA]);
    await enterText("Message", BODY);
    failNextWrite(services);
    await pressButton(SEND_BUTTON);
    expect(getText(SAVE_ERROR)).toBeOnTheScreen();
    expect(services.sms.requests).toEqual([]);

    await pressButton("Retry");
    expect(services.sms.requests).toEqual([
      { phoneNumbers: [ANA_NUMBER], body: BODY }
    ]);
  });

  test("stores a result on Retry without a second composer", async () => {
    const services = await openCompose([ANA]);
    await sendTogether();
    failNextWrite(services);
    await finishComposer(services, "send");
    expect(
      getText("The result of that text couldn't be saved.")
    ).toBeOnTheScreen();

    await pressButton("Retry", "History");
    expect(getButton(BODY)).toHaveTextContent(SENT_STATUS, { exact: false });
    expect(services.sms.requests).toHaveLength(1);
  });
});

describe("a send that failed", () => {
  async function failSend() {
    await openCompose([ANA], {
      groups: { Team: [ANA], Choir: [BEN] },
      sms: { isOpenFailing: true }
    });
    await enterText("Message", BODY);
    await pressButton(SEND_BUTTON);
  }

  test("says so, and Reopen brings its text back", async () => {
    await failSend();
    expect(
      getText("Sending failed. Your text is in History.")
    ).toBeOnTheScreen();

    await pressButton("Reopen");
    expect(getField("Message")).toHaveDisplayValue(BODY);
    expect(getButton("Remove Ana Silva")).toBeOnTheScreen();
  });

  test("does not give its recipients to another message on Reopen", async () => {
    await failSend();
    await pressButton("Send a message to Choir");
    await enterText("Message", "For the choir only");
    await pressButton("Reopen");
    expect(getField("Message")).toHaveDisplayValue(BODY);

    await pressButton("Close");
    expect(getField("Message")).toHaveDisplayValue("For the choir only");
    expect(getButton("Remove Ben Okafor")).toBeOnTheScreen();
  });

  test("to one person still asks for the mode after people are added", async () => {
    await failSend();
    await pressButton("Reopen", "Add recipients");
    await pressCheckbox("Ben Okafor");
    await pressButton("Done", SEND_BUTTON);
    expect(getHeading(MODE_QUESTION)).toBeOnTheScreen();
  });
});

describe("the mode question", () => {
  async function startFirstSend() {
    const services = await openCompose([ANA, BEN]);
    await enterText("Message", BODY);
    await pressButton(SEND_BUTTON);
    return services;
  }

  test("is asked once for a group", async () => {
    const services = await startFirstSend();
    expect(getHeading(MODE_QUESTION)).toBeOnTheScreen();

    await pressButton("Together");
    await finishComposer(services, "send");
    await pressButton("Send a message to Team");
    await enterText("Message", "Second text");
    await pressButton(SEND_BUTTON);
    expect(services.sms.requests.map(({ body }) => body)).toEqual([
      BODY,
      "Second text"
    ]);
  });

  test("applies One by one to the send that asked", async () => {
    const { sms } = await startFirstSend();
    await pressButton("One by one", "Send to Ana");
    expect(sms.requests).toEqual([{ phoneNumbers: [ANA_NUMBER], body: BODY }]);
  });

  test("sends nothing when it is dismissed", async () => {
    const services = await startFirstSend();
    await dismissDrawer();
    expect(getField("Message")).toHaveDisplayValue(BODY);
    expect(await countRows(services, "send_records")).toBe(0);
  });
});

test("the switch shows the mode that the group last used", async () => {
  await openCompose([ANA, BEN]);
  await pressRadio("One by one");
  await pressButton("Close", "Send a message to Team");
  expect(getRadio("One by one")).toBeChecked();
});
