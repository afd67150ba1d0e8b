import { startApp } from "store/app/thunks";
import { refreshContacts } from "store/contacts/thunks";
import { removeMembers } from "store/groups/member-thunks";
import { reimportGroups } from "store/groups/reimport-thunk";
import { createGroup, deleteGroup } from "store/groups/thunks";
import { selectReports } from "store/reports/selectors";
import { processReportQueue, submitReport } from "store/reports/thunks";
import { deleteSend } from "store/sends/history-thunks";
import { openNextComposer, recordBatchResult } from "store/sends/thunks";
import { saveTemplate } from "store/templates/thunks";
import {
  assignAll,
  getTextedNumbers,
  launchWithGroup,
  REPORT_VALUES
} from "test/support/store/actions";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  createContacts,
  createDeviceGroup,
  editNumber,
  NEW_NUMBER
} from "test/support/store/contacts";
import {
  dumpTables,
  expectStoreToEqualDatabase
} from "test/support/store/stored-data";
import {
  advanceTime,
  createTestApp,
  launchApp
} from "test/support/store/test-app";

const DEVICE_GROUPS = [
  createDeviceGroup("Family", ANA),
  createDeviceGroup("Work", ANA, BEN)
];

/**
 * Runs `attempt(ordinal)` for statement 1, 2, … until it resolves to false,
 * which means that the operation has no such statement.
 */
async function forEachStatement(attempt) {
  let ordinal = 1;
  while (await attempt(ordinal)) ordinal++;
  // A transaction has BEGIN, COMMIT and at least one statement between them.
  expect(ordinal).toBeGreaterThan(3);
}

/** Runs `operation`, and fails its `ordinal`th statement. */
async function runWithFailure({ services }, ordinal, operation) {
  services.database.failStatement(ordinal);
  const [{ status }] = await Promise.allSettled([operation()]);
  const isInjected = !services.database.cancelFailure();
  return { isInjected, isRejected: status === "rejected" };
}

/** A group of Ana and Ben, offline, with a pending send. */
async function launchTeam() {
  const app = await launchWithGroup([ANA, BEN], {
    system: "ios",
    connectivity: { isOnline: false }
  });
  return { ...app, sendId: await app.createGroupSend({ mode: "individual" }) };
}

/** Rejects if the refresh sets its failure flag. */
async function syncContacts(app) {
  await app.dispatch(refreshContacts());
  if (app.getState().groups.hasSyncFailed) throw new Error("hasSyncFailed");
}

/** The number of rows in each table. A retry generates other ids. */
async function countRows(app) {
  const tables = await dumpTables(app.services.database);
  return Object.values(tables).map((rows) => rows.length);
}

const SCENARIOS = {
  "the first-use import": {
    launch: () => launchApp({ contacts: { access: "denied" } }),
    run(app) {
      app.services.contacts.setState({
        access: "granted",
        contacts: [ANA, BEN],
        groups: DEVICE_GROUPS
      });
      return syncContacts(app);
    }
  },
  "a re-import": {
    run(app) {
      app.services.contacts.setState({ groups: DEVICE_GROUPS });
      return app.dispatch(reimportGroups());
    }
  },
  "following an edited contact": {
    run(app) {
      app.services.contacts.changeAddressBook(editNumber(ANA, NEW_NUMBER));
      return syncContacts(app);
    }
  },
  "creating a group": { run: (app) => app.dispatch(createGroup("Choir")) },
  "assigning more contacts than one statement takes": {
    async launch() {
      const app = await launchWithGroup([]);
      app.services.contacts.setState({ contacts: createContacts(1001) });
      await app.returnToForeground();
      return app;
    },
    run: (app) => Promise.all([assignAll(app, app.groupId), advanceTime(100)])
  },
  "removing members": {
    run: (app) => app.dispatch(removeMembers(app.groupId, app.getMembers()))
  },
  "deleting a group": { run: (app) => app.dispatch(deleteGroup(app.groupId)) },
  "deleting a send": { run: (app) => app.dispatch(deleteSend(app.sendId)) },
  "creating a send": { run: (app) => app.createGroupSend() },
  "opening a composer": {
    run: (app) => app.dispatch(openNextComposer(app.sendId))
  },
  "recording a result": {
    run: (app) =>
      app.dispatch(
        recordBatchResult(app.sendId, { batchIndex: 0, status: "sent" })
      )
  },
  "saving a template": {
    run: (app) => app.dispatch(saveTemplate(null, { title: "a", body: "b" }))
  },
  "submitting a report": {
    run: (app) => app.dispatch(submitReport(REPORT_VALUES))
  }
};

test.each(Object.entries(SCENARIOS))(
  "a failed statement in %s is reported, changes nothing and can be retried",
  async (_title, { launch = launchTeam, run }) => {
    const referenceApp = await launch();
    await run(referenceApp);
    const expectedRowCounts = await countRows(referenceApp);

    await forEachStatement(async (ordinal) => {
      const app = await launch();
      const { database } = app.services;
      const tablesBefore = await dumpTables(database);
      const { isInjected, isRejected } = await runWithFailure(
        app,
        ordinal,
        () => run(app)
      );
      if (!isInjected) return false;
      expect(isRejected).toBe(true);
      expect(await dumpTables(database)).toEqual(tablesBefore);
      await expectStoreToEqualDatabase(app);

      await run(app);
      // The kill discards whatever is not committed.
      app.kill();
      expect(await dumpTables(database)).not.toEqual(tablesBefore);
      expect(await countRows(app)).toEqual(expectedRowCounts);
      return true;
    });
  }
);

test("no composer opens unless its batch is stored", async () => {
  await forEachStatement(async (ordinal) => {
    const app = await launchTeam();
    const openComposer = () => app.dispatch(openNextComposer(app.sendId));
    const { isInjected } = await runWithFailure(app, ordinal, openComposer);
    expect(getTextedNumbers(app)).toEqual(isInjected ? [] : [ANA_NUMBER]);
    return isInjected;
  });
});

test("a failed statement in a report's delivery loses no report", async () => {
  await forEachStatement(async (ordinal) => {
    const app = await launchTeam();
    await app.dispatch(submitReport(REPORT_VALUES));
    await advanceTime();
    const { isInjected } = await runWithFailure(app, ordinal, () => {
      app.services.connectivity.setOnline(true);
      return advanceTime();
    });
    expect(app.getState().reports.hasQueueFailed).toBe(isInjected);

    await app.dispatch(processReportQueue());
    expect(selectReports(app.getState())).toMatchObject([{ state: "sent" }]);
    expect(app.services.reports.getAcceptedReports()).toHaveLength(1);
    return isInjected;
  });
});

test("a failed statement in the first start can be retried", async () => {
  await forEachStatement(async (ordinal) => {
    const app = createTestApp();
    const { isInjected } = await runWithFailure(app, ordinal, app.start);
    expect(app.getState().app.startupStatus).toBe(
      isInjected ? "databaseFailed" : "ready"
    );
    await app.dispatch(startApp());
    expect(app.getState().app.startupStatus).toBe("ready");
    return isInjected;
  });
});

test("a failed read of the members is repeated", async () => {
  const app = await launchTeam();
  app.services.database.failStatement(1, /from "group_members"/);
  await app.restart();
  expect(app.services.database.cancelFailure()).toBe(false);
  expect(app.getState().groups.hasSyncFailed).toBe(false);
  expect(app.getMembers()).toHaveLength(2);
});
