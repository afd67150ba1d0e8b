import { removeMembers } from "store/groups/member-thunks";
import { fetchSend } from "store/sends/history-thunks";
import { selectLatestUnfinishedRecord } from "store/sends/selectors";
import {
  openNextComposer,
  requeueBatch,
  requeueUnsentBatches,
  skipBatch,
  skipPendingBatches
} from "store/sends/thunks";
import { createContact } from "test/fakes/address-book";
import {
  getTextedNumbers,
  launchWithGroup,
  sendAllBatches,
  sendNextBatch
} from "test/support/store/actions";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  deleteContact,
  editNumber,
  NEW_NUMBER
} from "test/support/store/contacts";
import { dumpTables } from "test/support/store/stored-data";
import { advanceTime, SYSTEMS } from "test/support/store/test-app";

async function getBatchStatuses(app, sendId) {
  const { batches } = await app.dispatch(fetchSend(sendId));
  return batches.map(({ status }) => status);
}

async function countHistoryEntries(app) {
  return (await dumpTables(app.services.database)).send_records.length;
}

describe.each(SYSTEMS)("on %s", (system) => {
  function launchTeam(action = "send", contacts = [ANA, BEN]) {
    return launchWithGroup(contacts, { system, sms: { action } });
  }

  /** Launches with a stored One by one send to Ana and Ben. */
  async function launchRun(action) {
    const app = await launchTeam(action);
    return { app, sendId: await app.createGroupSend({ mode: "individual" }) };
  }

  async function tapSend(app, changes) {
    await sendAllBatches(app, await app.createGroupSend(changes));
  }

  test("Together opens one composer with every number", async () => {
    const app = await launchTeam();
    await tapSend(app, { body: "Hi %{count}" });
    expect(app.services.sms.requests).toEqual([
      { phoneNumbers: [ANA_NUMBER, BEN_NUMBER], body: "Hi %{count}" }
    ]);
  });

  test("One by one sends each first name exactly as it is", async () => {
    const contacts = [createContact("1", "$&", BEN_NUMBER), ANA];
    const app = await launchTeam("send", contacts);
    await tapSend(app, { mode: "individual", body: "Hi {name}" });
    expect(app.services.sms.requests).toEqual([
      { phoneNumbers: [BEN_NUMBER], body: "Hi $&" },
      { phoneNumbers: [ANA_NUMBER], body: "Hi Ana" }
    ]);
  });

  test("the name token is never sent together", async () => {
    const app = await launchTeam();
    await expect(tapSend(app, { body: "Hi {name}" })).rejects.toThrow(
      "nameTokenInTogether"
    );
    expect(await countHistoryEntries(app)).toBe(0);
  });

  test.each([
    ["send", "sent"],
    ["cancel", "cancelled"],
    ["fail", "failed"]
  ])("the composer's %s sets the status", async (action, iosStatus) => {
    const app = await launchTeam(action);
    const sendId = await app.createGroupSend();
    await sendNextBatch(app, sendId);
    const { record } = await app.dispatch(fetchSend(sendId));
    expect(record.status).toBe(system === "ios" ? iosStatus : "unknown");
  });

  test("a composer that does not open counts as failed", async () => {
    const { app, sendId } = await launchRun();
    app.services.sms.setState({ isOpenFailing: true });
    await sendNextBatch(app, sendId);
    expect(await getBatchStatuses(app, sendId)).toEqual(["failed", "pending"]);
  });

  test.each([
    ["at once", async () => {}],
    ["after the composer opened", () => advanceTime()]
  ])("a second tap on Send %s changes nothing", async (_title, wait) => {
    const app = await launchTeam("manual");
    const firstTap = tapSend(app);
    await wait();
    const secondTap = tapSend(app);
    await advanceTime();
    app.services.sms.finish("send");
    await Promise.all([firstTap, secondTap]);
    expect(app.services.sms.requests).toHaveLength(1);
    expect(await countHistoryEntries(app)).toBe(1);
  });

  test("the same text can be sent again after it went out", async () => {
    const app = await launchTeam();
    await tapSend(app);
    await tapSend(app);
    expect(await countHistoryEntries(app)).toBe(2);
  });

  test("a batch whose composer was open at a kill is not repeated", async () => {
    const { app, sendId } = await launchRun("manual");
    void sendNextBatch(app, sendId);
    await advanceTime();
    await app.restart();
    expect(selectLatestUnfinishedRecord(app.getState())).toMatchObject({
      id: sendId,
      unconfirmedCount: 1,
      pendingCount: 1
    });
    app.services.sms.setState({ action: "send" });
    await app.dispatch(requeueUnsentBatches(sendId));
    await sendAllBatches(app, sendId);
    expect(getTextedNumbers(app)).toEqual([BEN_NUMBER]);
  });

  test("one batch is repeated when the user chooses it", async () => {
    const { app, sendId } = await launchRun();
    await sendAllBatches(app, sendId);
    await app.dispatch(requeueBatch(sendId, 0));
    await sendAllBatches(app, sendId);
    expect(getTextedNumbers(app)).toEqual([ANA_NUMBER, BEN_NUMBER, ANA_NUMBER]);
  });

  test("Send to the rest reaches only those who were skipped", async () => {
    const { app, sendId } = await launchRun();
    await app.dispatch(skipBatch(sendId, 0));
    await sendAllBatches(app, sendId);
    await app.dispatch(requeueUnsentBatches(sendId));
    await sendAllBatches(app, sendId);
    expect(getTextedNumbers(app)).toEqual([BEN_NUMBER, ANA_NUMBER]);
  });

  test("a batch is never both skipped and opened", async () => {
    const { app, sendId } = await launchRun();
    const [, { batches }] = await Promise.all([
      app.dispatch(openNextComposer(sendId)),
      app.dispatch(skipBatch(sendId, 0))
    ]);
    expect(batches[0].status).toBe("unconfirmed");
    expect(getTextedNumbers(app)).toEqual([ANA_NUMBER]);
  });

  test("skipping the pending batches ends the offer to resume", async () => {
    const { app, sendId } = await launchRun();
    await app.dispatch(skipPendingBatches(sendId));
    await app.restart();
    expect(selectLatestUnfinishedRecord(app.getState())).toBeUndefined();
  });

  test("a resumed send waits for the first contacts read", async () => {
    const { app, sendId } = await launchRun();
    app.services.contacts.changeAddressBook(editNumber(ANA, NEW_NUMBER));
    app.services.contacts.setState({ isReadPaused: true });
    await app.restart();
    const batch = sendNextBatch(app, sendId);
    await advanceTime();
    app.services.contacts.setState({ isReadPaused: false });
    await batch;
    expect(getTextedNumbers(app)).toEqual([NEW_NUMBER]);
  });

  test("a resumed send leaves out a contact deleted meanwhile", async () => {
    const { app, sendId } = await launchRun();
    await app.changeContacts(deleteContact(ANA));
    await sendAllBatches(app, sendId);
    expect(getTextedNumbers(app)).toEqual([BEN_NUMBER]);
    expect((await getBatchStatuses(app, sendId))[0]).toBe("unavailable");
  });

  test("the person who takes a member's id in a restore is not texted", async () => {
    const app = await launchTeam();
    await app.dispatch(removeMembers(app.groupId, app.getMembers().slice(1)));
    await app.changeContacts({ type: "restore" });
    await tapSend(app);
    expect(getTextedNumbers(app)).toEqual([ANA_NUMBER]);
  });

  test("a merged contact is still texted", async () => {
    const app = await launchTeam();
    const contactIds = [ANA.id];
    await app.changeContacts({ type: "merge", contactIds, mergedId: "new" });
    await tapSend(app);
    expect(getTextedNumbers(app)).toEqual([ANA_NUMBER, BEN_NUMBER]);
  });

  test("the store learns that the device cannot send texts", async () => {
    const app = await launchTeam();
    app.services.sms.setState({ isAvailable: false });
    await app.returnToForeground();
    expect(app.getState().app.canSendText).toBe(false);
  });
});
