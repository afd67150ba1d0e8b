import { deleteGroup, renameGroup } from "store/groups/thunks";
import {
  deleteSend,
  fetchSend,
  HISTORY_PAGE_SIZE,
  loadHistoryPage,
  restoreSend
} from "store/sends/history-thunks";
import { selectActiveSend, selectHistory } from "store/sends/selectors";
import {
  getTextedNumbers,
  launchWithGroup,
  sendAllBatches
} from "test/support/store/actions";
import { ANA, ANA_NUMBER } from "test/support/store/contacts";
import { dumpTables } from "test/support/store/stored-data";
import { advanceTime } from "test/support/store/test-app";

/** Restarts with `sendCount` pending sends, of which each four share a time. */
async function launchWithHistory(sendCount) {
  const app = await launchWithGroup([ANA], { system: "ios" });
  const sendIds = [];
  for (let index = 0; index < sendCount; index++) {
    if (index % 4 === 0) await advanceTime(1000);
    sendIds.unshift(await app.createGroupSend({ body: `Text ${index}` }));
  }
  await app.restart();
  await app.dispatch(loadHistoryPage());
  return { app, sendIds };
}

function getHistoryIds(app) {
  return selectHistory(app.getState()).map(({ id }) => id);
}

describe("paging", () => {
  test("an empty history has no further page", async () => {
    const { app } = await launchWithHistory(0);
    expect(app.getState().sends).toMatchObject({
      historyStatus: "loaded",
      hasMoreHistory: false
    });
  });

  test("the pages list each send once, newest first", async () => {
    const { app, sendIds } = await launchWithHistory(2 * HISTORY_PAGE_SIZE + 5);
    expect(getHistoryIds(app)).toEqual(sendIds.slice(0, HISTORY_PAGE_SIZE));
    await app.dispatch(loadHistoryPage());
    await app.dispatch(loadHistoryPage());
    expect(getHistoryIds(app)).toEqual(sendIds);
    expect(app.getState().sends.hasMoreHistory).toBe(false);
  });

  test("a new send and a deletion between pages lose no entry", async () => {
    const { app, sendIds } = await launchWithHistory(HISTORY_PAGE_SIZE + 5);
    const cursorId = sendIds[HISTORY_PAGE_SIZE - 1];
    const newSendId = await app.createGroupSend();
    await app.dispatch(deleteSend(cursorId));
    await app.dispatch(loadHistoryPage());
    expect(getHistoryIds(app)).toEqual([
      newSendId,
      ...sendIds.filter((id) => id !== cursorId)
    ]);
  });

  test("a page that failed can be loaded again", async () => {
    const { app, sendIds } = await launchWithHistory(HISTORY_PAGE_SIZE + 1);
    app.services.database.failStatement(1);
    await app.dispatch(loadHistoryPage());
    expect(app.getState().sends.historyStatus).toBe("failed");
    await app.dispatch(loadHistoryPage());
    expect(getHistoryIds(app)).toEqual(sendIds);
  });
});

describe("deleting", () => {
  async function launchWithDeletedSend() {
    const { app, sendIds } = await launchWithHistory(1);
    const tables = await dumpTables(app.services.database);
    return { app, tables, send: await app.dispatch(deleteSend(sendIds[0])) };
  }

  test("removes the entry and its batches", async () => {
    const { app } = await launchWithDeletedSend();
    expect(getHistoryIds(app)).toEqual([]);
    expect(await dumpTables(app.services.database)).toMatchObject({
      send_records: [],
      send_batches: []
    });
  });

  test("Undo restores every row", async () => {
    const { app, tables, send } = await launchWithDeletedSend();
    await app.dispatch(restoreSend(send));
    expect(getHistoryIds(app)).toEqual([send.record.id]);
    expect(await dumpTables(app.services.database)).toEqual(tables);
  });

  test("Undo works after the group is deleted", async () => {
    const { app, send } = await launchWithDeletedSend();
    await app.dispatch(deleteGroup(app.groupId));
    await app.dispatch(restoreSend(send));
    expect(selectHistory(app.getState())).toMatchObject([{ groupId: null }]);
  });

  test("Undo leaves the send in progress active", async () => {
    const { app, send } = await launchWithDeletedSend();
    const activeSendId = await app.createGroupSend();
    await app.dispatch(restoreSend(send));
    expect(selectActiveSend(app.getState(), activeSendId)).toBeDefined();
  });

  test("a second Undo does not make a sent batch pending", async () => {
    const { app, send } = await launchWithDeletedSend();
    for (let undoCount = 0; undoCount < 2; undoCount++) {
      await app.dispatch(restoreSend(send));
      await sendAllBatches(app, send.record.id);
    }
    expect(getTextedNumbers(app)).toEqual([ANA_NUMBER]);
  });
});

test("an entry keeps its name, text and recipients without its group", async () => {
  const { app, sendIds } = await launchWithHistory(1);
  await app.dispatch(renameGroup(app.groupId, "Choir"));
  await app.dispatch(deleteGroup(app.groupId));
  const { record, batches } = await app.dispatch(fetchSend(sendIds[0]));
  expect(record).toMatchObject({
    groupId: null,
    groupName: "Team",
    body: "Text 0"
  });
  expect(batches).toMatchObject([
    { recipients: [{ phoneNumber: ANA_NUMBER }] }
  ]);
  expect(selectHistory(app.getState())).toEqual([record]);
});
