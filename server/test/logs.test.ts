import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

const PRIVATE_FIELDS = {
  description: "A confidential description",
  replyEmail: "confidential@tutti.test"
};

let fixture;
let server;

before(async () => {
  fixture = await createFixture();
  server = await fixture.startServerProcess({ LOG_LEVEL: "debug" });
});
after(() => fixture?.dispose());

async function assertLoggedWithoutPrivateText(expectedText) {
  await waitUntil(() => server.getOutput().includes(expectedText));
  assert.doesNotMatch(server.getOutput(), /confidential|@tutti\.test/);
}

test("logs a forwarded report without its text", async () => {
  const report = createReport(PRIVATE_FIELDS);

  await postReport(server.url, report);
  await fixture.waitForMails(report.id);

  await assertLoggedWithoutPrivateText(report.id);
});

test("logs an invalid field without its value", async () => {
  await postReport(server.url, createReport({ replyEmail: "confidential@" }));

  await assertLoggedWithoutPrivateText('"field":"replyEmail"');
});

test("logs malformed JSON without its content", async () => {
  await postReport(server.url, '{"description": confidential');

  await assertLoggedWithoutPrivateText("FST_ERR_CTP_INVALID_JSON_BODY");
});

test("logs an SMTP refusal without the relay's response", async () => {
  const report = createReport(PRIVATE_FIELDS);
  fixture.relay.beforeAccept = async () => {
    throw new Error(`Reply-To ${report.replyEmail} is not allowed`);
  };

  await postReport(server.url, report);

  await assertLoggedWithoutPrivateText(`SMTP delivery of ${report.id} failed`);
});

test("logs a database error without the failing row", async () => {
  await fixture.database.query(
    "alter table reports add constraint no_ideas check (category <> 'idea')"
  );

  await postReport(
    server.url,
    createReport({ ...PRIVATE_FIELDS, category: "idea" })
  );

  await assertLoggedWithoutPrivateText("no_ideas");
});
