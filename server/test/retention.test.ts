import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

const ORIGINAL_TEXT = {
  description: "The original description",
  reply_email: "dana@tutti.test"
};

let fixture;
let url;

before(async () => {
  fixture = await createFixture();
  url = await fixture.startServer({ RETENTION_DAYS: "7" });
});
after(() => fixture?.dispose());

/** Inserts a year-old report, forwarded `forwardedAgeDays` ago or never. */
async function insertReport(forwardedAgeDays) {
  const { id } = createReport();
  await fixture.database.query(
    `insert into reports (id, description, reply_email, category, app_version,
       platform, locale, received_at, forwarded_at)
     values ($1, $2, $3, 'bug', '1', 'iOS', 'en', now() - interval '1 year',
       now() - make_interval(days => $4))`,
    [id, ORIGINAL_TEXT.description, ORIGINAL_TEXT.reply_email, forwardedAgeDays]
  );
  return id;
}

async function runErasureJob() {
  const { query } = fixture.database;
  const [job] = await query(
    "select id from graphile_worker.add_job('erase_expired_reports')"
  );
  await waitUntil(async () => {
    const sql = "select id from graphile_worker.jobs where id = $1";
    return (await query(sql, [job.id])).length === 0;
  });
}

async function getStoredText(reportId) {
  const [row] = await fixture.database.query(
    "select description, reply_email from reports where id = $1",
    [reportId]
  );
  return row;
}

test("erases text forwarded more than RETENTION_DAYS ago", async () => {
  const id = await insertReport(8);

  await runErasureJob();

  assert.deepEqual(await getStoredText(id), {
    description: null,
    reply_email: null
  });
});

test("keeps text forwarded within RETENTION_DAYS", async () => {
  const id = await insertReport(6);

  await runErasureJob();

  assert.deepEqual(await getStoredText(id), ORIGINAL_TEXT);
});

test("keeps text that was never forwarded", async () => {
  const id = await insertReport(null);

  await runErasureJob();

  assert.deepEqual(await getStoredText(id), ORIGINAL_TEXT);
});

test("sends no mail when an erased report's id repeats", async () => {
  const id = await insertReport(8);
  await runErasureJob();

  const { status } = await postReport(url, createReport({ id }));

  assert.equal(status, 200);
  assert.deepEqual(await fixture.waitForMails(id), []);
});

test("schedules the erasure and the lock release", async () => {
  const rows = await waitUntil(async () => {
    const crontabs = await fixture.database.query(
      "select identifier from graphile_worker._private_known_crontabs order by 1"
    );
    return crontabs.length > 0 && crontabs;
  });

  assert.deepEqual(rows, [
    { identifier: "erase_expired_reports" },
    { identifier: "release_stale_locks" }
  ]);
});
