import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture, SUPPORT_EMAIL } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

let fixture;
let url;

before(async () => {
  fixture = await createFixture();
  url = await fixture.startServer({ MAIL_FROM: "reports@sender.test" });
});
after(() => fixture?.dispose());

async function postAndReceiveMail(report) {
  await postReport(url, report);
  const [mail] = await fixture.waitForMails(report.id);
  return mail;
}

test("sends every field of the report as plain text", async () => {
  const report = createReport({
    description: "<b>שלום</b> 語 😀\n.\nLast line",
    replyEmail: "dana@tutti.test",
    locale: "zh-Hant"
  });

  const { message } = await postAndReceiveMail(report);

  assert.equal(message.headers.get("content-type").value, "text/plain");
  for (const value of Object.values(report)) {
    assert.ok(message.text.includes(value), `text lacks ${value}`);
  }
});

test("sends from MAIL_FROM to SUPPORT_EMAIL only", async () => {
  const report = createReport({ replyEmail: "dana@tutti.test" });

  const { message, recipients } = await postAndReceiveMail(report);

  assert.equal(message.from.value[0].address, "reports@sender.test");
  assert.deepEqual(recipients, [SUPPORT_EMAIL]);
});

test("derives the Message-ID from the report id", async () => {
  const report = createReport();

  const { message } = await postAndReceiveMail(report);

  assert.equal(message.messageId, `<${report.id}@sender.test>`);
});

test("sets Reply-To to replyEmail", async () => {
  const report = createReport({ replyEmail: "dana@tutti.test" });

  const { message } = await postAndReceiveMail(report);

  assert.equal(message.replyTo.text, "dana@tutti.test");
});

test("omits Reply-To without replyEmail", async () => {
  const report = createReport({ replyEmail: undefined });

  const { message } = await postAndReceiveMail(report);

  assert.equal(message.replyTo, undefined);
});

test("keeps injected headers and SMTP commands in the text", async () => {
  const report = createReport({
    description:
      "Hi\r\nBcc: other@tutti.test\r\n.\r\nRCPT TO:<other@tutti.test>",
    platform: "iOS\u2028Bcc: other@tutti.test"
  });

  const { message, recipients } = await postAndReceiveMail(report);

  assert.deepEqual(recipients, [SUPPORT_EMAIL]);
  assert.doesNotMatch(JSON.stringify(message.headerLines), /other@/);
  assert.match(message.text, /RCPT TO:<other@tutti\.test>/);
});

test("sends one mail for 30 concurrent duplicates", async () => {
  const report = createReport();

  const responses = await Promise.all(
    Array.from({ length: 30 }, () => postReport(url, report))
  );

  assert.ok(responses.every(({ body }) => body.id === report.id));
  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});

test("answers 200 while the relay withholds its response", async () => {
  const hold = fixture.relay.holdNextMail();

  const { status } = await postReport(url, createReport());

  (await hold).accept();
  assert.equal(status, 200);
});

test("sends a report accepted during an SMTP outage afterwards", async () => {
  const report = createReport();
  fixture.relay.startOutage();
  await postReport(url, report);
  await waitUntil(async () => {
    const jobs = await fixture.database.query(
      "select id from graphile_worker.jobs where last_error like $1",
      [`%${report.id}%`]
    );
    return jobs.length > 0;
  });

  await fixture.relay.endOutage();

  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});
