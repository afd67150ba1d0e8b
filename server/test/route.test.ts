import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";

let fixture;
let url;

before(async () => {
  fixture = await createFixture();
  url = await fixture.startServer();
});
after(() => fixture?.dispose());

async function getStoredDescriptions(reportId) {
  const rows = await fixture.database.query(
    "select description from reports where id = $1",
    [reportId]
  );
  return rows.map((row) => row.description);
}

function escapeNonAscii(json) {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
}

test("stores a report and answers 200 with its id", async () => {
  const report = createReport();

  const { status, body } = await postReport(url, report);

  assert.equal(status, 200);
  assert.deepEqual(body, { id: report.id });
  assert.deepEqual(await getStoredDescriptions(report.id), [
    report.description
  ]);
});

test("keeps the first report when an id repeats", async () => {
  const report = createReport();
  await postReport(url, report);

  const { body } = await postReport(url, {
    ...report,
    description: "A different description."
  });

  assert.deepEqual(body, { id: report.id });
  assert.deepEqual(await getStoredDescriptions(report.id), [
    report.description
  ]);
});

test("stores concurrent reports under their own ids", async () => {
  const reports = Array.from({ length: 12 }, (_, index) =>
    createReport({ description: `Concurrent report ${index}` })
  );

  await Promise.all(reports.map((report) => postReport(url, report)));

  for (const { id, description } of reports) {
    assert.deepEqual(await getStoredDescriptions(id), [description]);
  }
});

test("echoes an uppercase id unchanged", async () => {
  const id = createReport().id.toUpperCase();

  const { body } = await postReport(url, createReport({ id }));

  assert.deepEqual(body, { id });
});

for (const [name, description, expected = description] of [
  ["SQL and array syntax", `'); drop table reports; -- {"a",NULL}\\`],
  ["NUL as U+FFFD", "before\0after", "before\uFFFDafter"],
  ["a lone surrogate as U+FFFD", "before\uD83Dafter", "before\uFFFDafter"]
]) {
  test(`stores ${name}`, async () => {
    const report = createReport({ description });

    await postReport(url, report);

    assert.deepEqual(await getStoredDescriptions(report.id), [expected]);
  });
}

for (const character of ["a", "ש", "語", "😀", "\u0001"]) {
  test(`accepts 2,000 of ${JSON.stringify(character)}, fully escaped`, async () => {
    const report = createReport({
      description: character.repeat(2000),
      replyEmail: `${"a".repeat(243)}@tutti.test`,
      appVersion: "語".repeat(50),
      platform: "語".repeat(200),
      locale: "語".repeat(35)
    });

    await postReport(url, escapeNonAscii(JSON.stringify(report)));

    assert.deepEqual(await getStoredDescriptions(report.id), [
      report.description
    ]);
  });
}

const INJECTED_HEADER = "\r\nBcc: other@tutti.test";

for (const [field, name, value] of [
  ["id", "is not a UUID", "1"],
  ["id", "injects a header", createReport().id + INJECTED_HEADER],
  ["category", "is unknown", "praise"],
  ["description", "is missing", undefined],
  ["description", "has 9 characters after trimming", " 123456789 "],
  ["description", "has 2,001 characters", "a".repeat(2001)],
  ["replyEmail", "is not an address", "nobody"],
  ["replyEmail", "lists two addresses", "a@tutti.test, b@tutti.test"],
  ["replyEmail", "injects a header", `a@tutti.test${INJECTED_HEADER}`],
  ["appVersion", "injects a header", `1.0${INJECTED_HEADER}`],
  ["platform", "contains NUL", "iOS\0"],
  ["locale", "is a number", 1]
]) {
  test(`answers 400 when ${field} ${name}`, async () => {
    const report = createReport({ [field]: value });

    const { status, body } = await postReport(url, report);

    assert.deepEqual([status, body.field], [400, field]);
  });
}

for (const json of ["", "{", "null", "[]"]) {
  test(`answers 400 for the body ${JSON.stringify(json)}`, async () => {
    const { status, body } = await postReport(url, json);

    assert.deepEqual([status, body.field], [400, "body"]);
  });
}

test("accepts a body of exactly 32 KB", async () => {
  const json = JSON.stringify(createReport()).padEnd(32 * 1024);

  assert.equal((await postReport(url, json)).status, 200);
});

test("answers 413 for a body over 32 KB", async () => {
  const json = JSON.stringify(createReport()).padEnd(32 * 1024 + 1);

  assert.equal((await postReport(url, json)).status, 413);
});

test("does not list reports", async () => {
  assert.equal((await fetch(`${url}/reports`)).status, 404);
});
