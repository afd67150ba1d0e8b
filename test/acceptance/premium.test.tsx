import { screen } from "@testing-library/react-native";
import {
  BODY,
  GROUP_ROW,
  openCompose,
  SEND_BUTTON,
  sendOneByOne,
  sendTogether
} from "test/support/app/flows";
import {
  IS_ANDROID,
  openApp,
  openFreshApp,
  type InstallOptions
} from "test/support/app/launch";
import {
  dismissDrawer,
  doublePressButton,
  enterText,
  getButton,
  getButtonLabels,
  getField,
  getHeading,
  getText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  queryButton,
  queryText,
  runAndSettle
} from "test/support/app/user";
import {
  ANA,
  createContacts,
  createDeviceGroups
} from "test/support/store/contacts";

const BUY_BUTTON = "Buy for $4.99";

async function openUpgrade(options?: InstallOptions) {
  const services = await openApp(options);
  await pressButton("Settings", "Upgrade");
  return services;
}

async function expectFreePlan() {
  await dismissDrawer();
  expect(getText("Free plan")).toBeOnTheScreen();
}

describe("the Upgrade sheet", () => {
  test("waits for the store's price before Buy is enabled", async () => {
    const { billing } = await openUpgrade({
      billing: { isPaused: true, price: "5,49 €" }
    });
    expect(getButton("Getting the price…")).toBeDisabled();

    await runAndSettle(() => billing.setState({ isPaused: false }));
    expect(getButton("Buy for 5,49 €")).toBeEnabled();
  });

  test("says when the store is unreachable, until Retry succeeds", async () => {
    const { billing } = await openUpgrade({ billing: { isReachable: false } });
    expect(getText("The store can't be reached.")).toBeOnTheScreen();
    expect(getButton("Buy")).toBeDisabled();

    billing.setState({ isReachable: true });
    await pressButton("Retry");
    expect(getButton(BUY_BUTTON)).toBeEnabled();
  });

  test("is busy with one purchase after a double tap", async () => {
    const { billing } = await openUpgrade();
    billing.setState({ isPaused: true });
    await doublePressButton(BUY_BUTTON);
    expect(getButton(BUY_BUTTON)).toBeBusy();
    expect(getButton("Restore purchase")).toBeDisabled();
    expect(billing.calls.filter((call) => call === "buy")).toHaveLength(1);
  });

  test("confirms a purchase, and Settings shows the plan", async () => {
    await openUpgrade();
    await pressButton(BUY_BUTTON);
    expect(getHeading("You have Premium")).toBeOnTheScreen();

    await pressButton("Continue");
    expect(getText("All limits lifted. Thank you!")).toBeOnTheScreen();
  });

  test("shows a pending purchase until the store completes it", async () => {
    const { billing } = await openUpgrade({
      billing: { purchaseOutcome: "pending" }
    });
    await pressButton(BUY_BUTTON);
    expect(getText(/^Your payment is pending/)).toBeOnTheScreen();

    await runAndSettle(billing.completePendingPurchase);
    expect(getHeading("You have Premium")).toBeOnTheScreen();
  });

  test("changes nothing after a cancelled purchase", async () => {
    await openUpgrade({ billing: { purchaseOutcome: "cancel" } });
    await pressButton(BUY_BUTTON);
    expect(getButton(BUY_BUTTON)).toBeEnabled();
    expect(screen.UNSAFE_queryByProps({ role: "alert" })).toBeNull();
    await expectFreePlan();
  });

  test("shows an error and grants nothing after a refused purchase", async () => {
    await openUpgrade({ billing: { purchaseOutcome: "failure" } });
    await pressButton(BUY_BUTTON);
    expect(getText("The purchase didn't go through.")).toBeOnTheScreen();
    await expectFreePlan();
  });

  test("says when there is nothing to restore", async () => {
    await openUpgrade();
    await pressButton("Restore purchase");
    expect(
      getText("This store account has no purchase to restore.")
    ).toBeOnTheScreen();
  });

  test("says when a restore fails", async () => {
    const { billing } = await openUpgrade();
    billing.setState({ isReachable: false });
    await pressButton("Restore purchase");
    expect(getText(/^The store couldn't restore/)).toBeOnTheScreen();
  });

  test("opens again after it was dismissed", async () => {
    await openUpgrade();
    await dismissDrawer();
    await pressButton("Upgrade");
    expect(getButton(BUY_BUTTON)).toBeOnTheScreen();
  });

  test("returns to Compose with the text intact after a purchase", async () => {
    await openCompose(createContacts(6));
    await enterText("Message", BODY);
    await pressButton("Upgrade", BUY_BUTTON, "Continue");
    expect(getField("Message")).toHaveDisplayValue(BODY);
    expect(getButton("Send to 6 recipients")).toBeEnabled();
  });
});

describe("the free recipient limit", () => {
  const LIMIT_HINT = "Free sends to 5 at a time. Remove 1 or upgrade.";

  /** A premium user's One by one send to 6 people, before its first composer. */
  async function startLargeRun() {
    const services = await openCompose(createContacts(6), { isPremium: true });
    await sendOneByOne();
    return services;
  }

  test("has a hint that leads to Upgrade with its reason", async () => {
    await openCompose(createContacts(6));
    expect(getText(LIMIT_HINT)).toBeOnTheScreen();

    await pressButton("Upgrade");
    expect(getText("Free sends to 5 recipients at a time.")).toBeOnTheScreen();
  });

  test("holds for One by one", async () => {
    await openCompose(createContacts(6));
    await pressRadio("One by one");
    await enterText("Message", BODY);
    expect(getButton(SEND_BUTTON)).toBeDisabled();
  });

  test("holds for a contact from the picker", async () => {
    const members = createContacts(5);
    await openCompose(members, { contacts: { contacts: [ANA, ...members] } });
    await enterText("Message", BODY);
    await pressButton("Add recipients");
    await pressCheckbox("Ana Silva");
    await pressButton("Done");
    expect(getText(LIMIT_HINT)).toBeOnTheScreen();
    expect(getButton(SEND_BUTTON)).toBeDisabled();
  });

  test("holds for a send that is resumed after a refund", async () => {
    const { billing } = await startLargeRun();
    await pressButton("Stop");
    await runAndSettle(billing.refundPurchase);
    await pressButton("Resume");
    expect(
      getText("Free sends to 5 at a time. Upgrade to go on.")
    ).toBeOnTheScreen();
    expect(getButton("Send to Name0000")).toBeDisabled();
  });

  test("holds for a History entry after a refund", async () => {
    const { billing } = await openCompose(createContacts(6), {
      isPremium: true,
      sms: { action: "send" }
    });
    await sendTogether();
    await runAndSettle(billing.refundPurchase);
    await pressButton("History", BODY);
    expect(getText(LIMIT_HINT)).toBeOnTheScreen();
    expect(getButton(SEND_BUTTON)).toBeDisabled();
  });
});

describe("the free group limit", () => {
  const SKIPPED_NOTICE =
    "2 phone groups weren't imported. The free plan holds 3 groups.";
  const contacts = { contacts: [ANA], groups: createDeviceGroups(5, ANA) };

  if (IS_ANDROID) {
    test("gives the first import a notice that imports the rest after a purchase", async () => {
      await openFreshApp({ contacts });
      expect(getButtonLabels(GROUP_ROW)).toHaveLength(3);
      expect(getText(SKIPPED_NOTICE)).toBeOnTheScreen();

      await pressButton(
        "Upgrade",
        BUY_BUTTON,
        "Continue",
        "Import phone groups",
        "Done"
      );
      expect(getButtonLabels(GROUP_ROW)).toHaveLength(5);
      expect(queryText(SKIPPED_NOTICE)).toBeNull();
    });
  }

  test("gives a re-import a summary that leads to Upgrade", async () => {
    await openFreshApp({ contacts });
    await pressButton("Settings", "Re-import phone groups");
    expect(
      screen.getByText(SKIPPED_NOTICE, { exact: false })
    ).toBeOnTheScreen();

    await pressButton("Upgrade");
    expect(getText("You've used all 3 free groups.")).toBeOnTheScreen();
  });
});

describe("templates on the free plan", () => {
  test("lead from Compose to Upgrade with their reason", async () => {
    await openCompose([ANA]);
    await pressButton("Templates");
    expect(getText("Templates are part of Premium.")).toBeOnTheScreen();
  });

  test("are locked by a refund and return with a purchase", async () => {
    const { billing } = await openApp({
      isPremium: true,
      templates: { Reminder: BODY }
    });
    await pressTab("Templates");
    await runAndSettle(billing.refundPurchase);
    expect(queryButton("Reminder")).toBeNull();

    await pressButton("Upgrade", BUY_BUTTON, "Continue");
    expect(getButton("Reminder")).toBeOnTheScreen();
  });
});
