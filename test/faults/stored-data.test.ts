import { readFileSync } from "node:fs";
import path from "node:path";
import { startApp } from "store/app/thunks";
import { selectGroups, selectMembers } from "store/groups/selectors";
import { selectReports } from "store/reports/selectors";
import { loadTemplates } from "store/templates/thunks";
import { getGroupNames, sendAllBatches } from "test/support/store/actions";
import { ANA, ANA_NUMBER } from "test/support/store/contacts";
import { dumpTables } from "test/support/store/stored-data";
import { createTestApp } from "test/support/store/test-app";

const FIRST_SCHEMA_FIXTURE = readFileSync(
  path.join(__dirname, "../fixtures/schema-1.sql"),
  "utf8"
);

async function createAppOnFixture(extraScript = "") {
  const app = createTestApp({ contacts: { contacts: [ANA] } });
  const connection = await app.services.database.open();
  await connection.execute(FIRST_SCHEMA_FIXTURE + extraScript);
  return { app, tables: await dumpTables(app.services.database) };
}

describe("a database of the first schema", () => {
  test("has a row in every table", async () => {
    const { tables } = await createAppOnFixture();
    expect(Object.values(tables)).toHaveLength(7);
    expect(Object.values(tables)).not.toContainEqual([]);
  });

  test("opens whole", async () => {
    const { app } = await createAppOnFixture();
    await app.start();
    expect(app.getState().groups.importDone).toBe(true);
    await app.watch();
    await app.dispatch(loadTemplates());
    const state = app.getState();

    expect(selectGroups(state)).toMatchObject([
      { name: "Équipe", sendMode: "individual", previewNames: ["Ana", "Ben"] }
    ]);
    expect(selectMembers(state, "group-1")).toMatchObject([
      { phoneNumber: ANA_NUMBER, label: "mobile", isUnavailable: false },
      { displayName: "Ben Okafor", label: "home", isUnavailable: true }
    ]);
    expect(state.templates.templatesById).toMatchObject({
      "template-1": { title: "Practice", body: "Hi {name} 🎻", updatedAt: 4000 }
    });
    expect(state.sends.recordsById).toMatchObject({
      "send-1": { groupId: "group-1", reachedCount: 1, pendingCount: 1 }
    });
    expect(selectReports(state)).toMatchObject([
      { replyEmail: "ana@example.com", state: "failed", attempts: 5 }
    ]);
  });

  test("resumes its unfinished send", async () => {
    const { app } = await createAppOnFixture();
    await app.start();
    await sendAllBatches(app, "send-1");
    expect(app.services.sms.requests).toEqual([
      { phoneNumbers: [ANA_NUMBER], body: "Hi Ana" }
    ]);
  });
});

test("a database from a newer version is reported and left as it is", async () => {
  const { app, tables } = await createAppOnFixture("PRAGMA user_version = 999");
  const { database } = app.services;
  await app.start();
  await app.dispatch(startApp());
  expect(app.getState().app.startupStatus).toBe("databaseTooNew");
  expect(await dumpTables(database)).toEqual(tables);
  expect(await database.inspect("PRAGMA user_version")).toEqual([[999]]);
});

test("a database that will not open is reported, and opens on Retry", async () => {
  const { app } = await createAppOnFixture();
  app.services.database.setOpenFailing(true);
  await app.start();
  expect(app.getState().app.startupStatus).toBe("databaseFailed");
  app.services.database.setOpenFailing(false);
  await app.dispatch(startApp());
  expect(app.getState().app.startupStatus).toBe("ready");
  expect(getGroupNames(app)).toEqual(["Équipe"]);
});

test("a database that lost its version number is reported, not erased", async () => {
  const { app, tables } = await createAppOnFixture("PRAGMA user_version = 0");
  await app.start();
  expect(app.getState().app.startupStatus).toBe("databaseFailed");
  expect(await dumpTables(app.services.database)).toEqual(tables);
});

describe("persisted settings", () => {
  const DEFAULTS = {
    locale: null,
    contactSortOrder: "firstName",
    isPremium: false,
    premiumCheckedAt: null
  };

  async function restoreSettings(storedText) {
    const app = createTestApp({ storage: { "persist:settings": storedText } });
    await app.start();
    return app.getState().settings;
  }

  test.each([
    '{"locale":',
    "null",
    "[1]",
    '{"locale":"not JSON"}',
    '{"_persist":"null"}',
    '{"locale":"\\"xx\\"","contactSortOrder":"7","isPremium":"\\"yes\\""}'
  ])("fall back to the defaults from %s", async (storedText) => {
    expect(await restoreSettings(storedText)).toMatchObject(DEFAULTS);
  });

  test("keep a valid field beside an invalid one", async () => {
    expect(
      await restoreSettings('{"locale":"42","isPremium":"true"}')
    ).toMatchObject({ locale: null, isPremium: true });
  });

  test("that cannot be read do not stop the start", async () => {
    const app = createTestApp();
    app.services.storage.setState({ isReadFailing: true });
    await app.start();
    expect(app.getState()).toMatchObject({
      app: { startupStatus: "ready" },
      settings: DEFAULTS
    });
  });
});
