import { screen } from "@testing-library/react-native";
import {
  BODY,
  failNextWrite,
  openCompose,
  SAVE_ERROR,
  submitReport
} from "test/support/app/flows";
import { openApp, type InstallOptions } from "test/support/app/launch";
import {
  doublePressButton,
  enterText,
  getButton,
  getField,
  getHeading,
  getText,
  getTexts,
  pressButton,
  pressRadio,
  queryText
} from "test/support/app/user";
import { createContacts } from "test/support/store/contacts";

const DESCRIPTION = "The Send button does nothing.";
const EMAIL_FIELD = "Email for our reply (optional)";

describe("the FAQ", () => {
  async function openFaq() {
    await openApp({ connectivity: { isOnline: false } });
    await pressButton("Settings", "FAQ");
  }

  test("lists at least 16 questions offline, and a tap shows an answer", async () => {
    await openFaq();
    expect(getTexts(/\?$/).length).toBeGreaterThanOrEqual(16);
    expect(queryText(/^No\. Neither the free version/)).toBeNull();

    await pressButton("Are there ads or tracking?");
    expect(getText(/^No\. Neither the free version/)).toBeOnTheScreen();
  });

  test("searches the answers too", async () => {
    await openFaq();
    await enterText("Search questions", "curly quote");
    expect(getTexts(/\?$/)).toEqual(["Why does an emoji use more texts?"]);
  });

  test("still leads to the report form when nothing matches", async () => {
    await openFaq();
    await enterText("Search questions", "zebra");
    expect(getHeading("No matches")).toBeOnTheScreen();
    expect(getText(/any time, day or night/)).toBeOnTheScreen();

    await pressButton("Report a problem");
    expect(getField("What happened?")).toBeOnTheScreen();
  });

  test("opens at the answer that a hint links to, and returns to the message", async () => {
    await openCompose(createContacts(11), { isPremium: true });
    await enterText("Message", BODY);
    await pressButton("Learn more");
    expect(getButton("Why did only some people get my text?")).toBeExpanded();

    await pressButton("Back");
    expect(getField("Message")).toHaveDisplayValue(BODY);
  });
});

describe("the report form", () => {
  async function openReportForm(options?: InstallOptions) {
    const services = await openApp(options);
    await pressButton("Settings", "Report a problem");
    return services;
  }

  test("shows what is attached", async () => {
    const { device } = await openReportForm();
    expect(getText(/^Attached: Tutti 1\.0\.0/)).toHaveTextContent(
      device.model,
      { exact: false }
    );
  });

  test("sends its fields, then empties and lists the report", async () => {
    const { reports } = await openReportForm();
    await pressRadio("Idea");
    await enterText("What's your idea?", DESCRIPTION);
    await enterText(EMAIL_FIELD, "ana@example.com");
    await pressButton("Submit");
    expect(reports.getAcceptedReports()).toMatchObject([
      {
        category: "idea",
        description: DESCRIPTION,
        replyEmail: "ana@example.com"
      }
    ]);
    expect(getField("What's your idea?")).toHaveDisplayValue("");
    expect(getText(DESCRIPTION)).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    [
      "a short description",
      "Too short",
      "",
      "Please write at least 10 characters."
    ],
    [
      "an overlong description",
      "a".repeat(2001),
      "",
      "That's too long. The limit is 2,000 characters."
    ],
    [
      "a malformed email",
      DESCRIPTION,
      "ana@",
      "That doesn't look like an email address."
    ]
  ])("refuses %s and keeps the text", async (_, description, email, error) => {
    const { reports } = await openReportForm();
    await enterText(EMAIL_FIELD, email);
    await submitReport(description);
    expect(getText(error)).toBeOnTheScreen();
    expect(getField("What happened?")).toHaveDisplayValue(description);
    expect(reports.requests).toEqual([]);
  });

  test("sends one report after a double tap", async () => {
    const { reports } = await openReportForm();
    await enterText("What happened?", DESCRIPTION);
    await doublePressButton("Submit");
    expect(reports.requests).toHaveLength(1);
  });

  test("asks before it discards a description", async () => {
    await openReportForm();
    await enterText("What happened?", DESCRIPTION);
    await pressButton("Back", "Keep editing");
    expect(getField("What happened?")).toHaveDisplayValue(DESCRIPTION);
  });

  test("keeps the description after a failed write, until Retry", async () => {
    const services = await openReportForm();
    failNextWrite(services);
    await submitReport(DESCRIPTION);
    expect(getText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getField("What happened?")).toHaveDisplayValue(DESCRIPTION);

    await pressButton("Retry");
    expect(services.reports.getAcceptedReports()).toHaveLength(1);
  });

  test("offers Retry on a report that the server rejected", async () => {
    const { reports } = await openReportForm({
      reports: { delivery: "rejected" }
    });
    await submitReport(DESCRIPTION);
    expect(getText("Not sent")).toBeOnTheScreen();

    reports.setState({ delivery: "accepted" });
    await pressButton("Retry");
    expect(getText("Sent")).toBeOnTheScreen();
  });

  test("says when it is offline, and Settings counts the waiting report", async () => {
    await openReportForm({ connectivity: { isOnline: false } });
    expect(getText(/^You're offline/)).toBeOnTheScreen();

    await submitReport(DESCRIPTION);
    await pressButton("Back");
    expect(getButton("Report a problem")).toHaveTextContent(/1 waiting$/);
  });
});
