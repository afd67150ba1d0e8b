import { createTypedRecipient } from "store/contacts/recipients";
import { reimportGroups } from "store/groups/reimport-thunk";
import { selectGroups } from "store/groups/selectors";
import { createGroup, deleteGroup } from "store/groups/thunks";
import { fetchSend } from "store/sends/history-thunks";
import { requeueUnsentBatches, skipPendingBatches } from "store/sends/thunks";
import { selectTemplate, selectTemplates } from "store/templates/selectors";
import {
  commitTemplate,
  deleteTemplate,
  saveTemplate
} from "store/templates/thunks";
import {
  getGroupNames,
  getTextedNumbers,
  launchWithGroup,
  sendAllBatches,
  sendNextBatch
} from "test/support/store/actions";
import {
  ANA,
  BEN,
  createContacts,
  createDeviceGroup,
  createDeviceGroups,
  NEW_NUMBER
} from "test/support/store/contacts";
import { launchApp } from "test/support/store/test-app";

function expectPremiumRequired(promise, feature) {
  return expect(promise).rejects.toMatchObject({ feature });
}

describe("3 groups", () => {
  function launchWithImport(groupCount, isPremium = false) {
    const groups = createDeviceGroups(groupCount, ANA);
    return launchApp({ isPremium, contacts: { contacts: [ANA, BEN], groups } });
  }

  test("a fourth is refused, also while the third is being saved", async () => {
    const app = await launchWithImport(2);
    void app.dispatch(createGroup("Third"));
    await expectPremiumRequired(app.dispatch(createGroup("Fourth")), "groups");
    expect(getGroupNames(app)).toHaveLength(3);
  });

  test("a deletion makes room", async () => {
    const app = await launchWithImport(3);
    await app.dispatch(deleteGroup(selectGroups(app.getState())[0].id));
    await app.dispatch(createGroup("Choir"));
    expect(getGroupNames(app)).toEqual(["Choir", "Group 2", "Group 3"]);
  });

  test("the import takes the first 3 and counts the rest", async () => {
    const app = await launchWithImport(5);
    expect(getGroupNames(app)).toEqual(["Group 1", "Group 2", "Group 3"]);
    expect(app.getState().groups.skippedGroupCount).toBe(2);
  });

  test("a re-import at the limit adds members but no group", async () => {
    const app = await launchWithImport(3);
    app.services.contacts.setState({
      groups: ["Choir", "Group 3"].map((name) => createDeviceGroup(name, BEN))
    });
    expect(await app.dispatch(reimportGroups())).toEqual({
      groupCount: 0,
      contactCount: 1,
      skippedCount: 1
    });
  });

  test("premium imports and creates more", async () => {
    const app = await launchWithImport(5, true);
    await app.dispatch(createGroup("Sixth"));
    expect(getGroupNames(app)).toHaveLength(6);
  });

  test("no group is added above the limit after a refund", async () => {
    const app = await launchWithImport(5, true);
    app.services.billing.refundPurchase();
    await expectPremiumRequired(app.dispatch(createGroup("Sixth")), "groups");
  });
});

describe("5 recipients", () => {
  function launchFree(contactCount) {
    return launchWithGroup(createContacts(contactCount), { isPremium: false });
  }

  /** A One by one send to 6 people, refunded after its first text. */
  async function launchRefundedRun() {
    const app = await launchWithGroup(createContacts(6));
    const sendId = await app.createGroupSend({ mode: "individual" });
    await sendNextBatch(app, sendId);
    app.services.billing.refundPurchase();
    await app.restart();
    return { app, sendId };
  }

  test.each([
    ["together", { mode: "together" }],
    ["one by one", { mode: "individual" }],
    ["in batches", { batchSize: 5 }]
  ])("a send to 6 %s is refused", async (_title, changes) => {
    const app = await launchFree(6);
    await expectPremiumRequired(app.createGroupSend(changes), "recipients");
  });

  test("a number from the picker counts", async () => {
    const app = await launchFree(5);
    const recipients = [...app.getMembers(), createTypedRecipient(NEW_NUMBER)];
    await expectPremiumRequired(
      app.createGroupSend({ recipients }),
      "recipients"
    );
  });

  test("repeated and unavailable numbers do not count", async () => {
    const app = await launchFree(6);
    const [first, ...others] = app.getMembers();
    const recipients = [
      { ...first, isUnavailable: true },
      ...others,
      ...others
    ];
    await sendAllBatches(app, await app.createGroupSend({ recipients }));
    expect(getTextedNumbers(app)).toHaveLength(5);
  });

  test("a larger send cannot be resumed", async () => {
    const { app, sendId } = await launchRefundedRun();
    await expectPremiumRequired(sendNextBatch(app, sendId), "recipients");
    expect(getTextedNumbers(app)).toHaveLength(1);
  });

  test("a larger send cannot go to the rest", async () => {
    const { app, sendId } = await launchRefundedRun();
    await app.dispatch(skipPendingBatches(sendId));
    await app.dispatch(requeueUnsentBatches(sendId));
    await expectPremiumRequired(sendNextBatch(app, sendId), "recipients");
  });

  test("a larger send cannot be repeated from History", async () => {
    const { app, sendId } = await launchRefundedRun();
    const { batches } = await app.dispatch(fetchSend(sendId));
    const recipients = batches.flatMap((batch) => batch.recipients);
    await expectPremiumRequired(
      app.createGroupSend({ recipients }),
      "recipients"
    );
  });
});

describe("no templates", () => {
  const values = { title: "Practice", body: "See you at six." };

  async function launchRefunded() {
    const app = await launchApp({ isPremium: true });
    const template = await app.dispatch(saveTemplate(null, values));
    app.services.billing.refundPurchase();
    return { app, template };
  }

  test.each([
    ["created", () => saveTemplate(null, values)],
    ["edited", ({ id }) => saveTemplate(id, values)],
    ["deleted", ({ id }) => deleteTemplate(id)],
    ["restored", commitTemplate]
  ])("none can be %s", async (_title, createThunk) => {
    const { app, template } = await launchRefunded();
    await expectPremiumRequired(
      app.dispatch(createThunk(template)),
      "templates"
    );
  });

  test("none can be listed or picked", async () => {
    const { app, template } = await launchRefunded();
    expect(selectTemplates(app.getState())).toEqual([]);
    expect(selectTemplate(app.getState(), template.id)).toBeUndefined();
  });
});
