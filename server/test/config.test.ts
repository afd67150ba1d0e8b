import assert from "node:assert/strict";
import { test } from "node:test";
import { parseConfig } from "../src/config";
import { createTestFixture } from "./support/fixture";
import { spawnServer } from "./support/server-process";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://tutti:secret@database.test/tutti",
  SMTP_URL: "smtps://tutti:secret@relay.test",
  SUPPORT_EMAIL: "support@tutti.test"
};

test("applies defaults to unset and empty variables", () => {
  assert.deepEqual(parseConfig({ ...REQUIRED_SETTINGS, PORT: "" }), {
    ...REQUIRED_SETTINGS,
    HOST: "127.0.0.1",
    PORT: 3000,
    RATE_LIMIT_MAX: 120,
    RETENTION_DAYS: 30,
    MAIL_CONCURRENCY: 4,
    LOG_LEVEL: "info"
  });
});

test("splits TRUST_PROXY at commas", () => {
  const environment = { ...REQUIRED_SETTINGS, TRUST_PROXY: "10.0.0.0/8, ::1" };

  assert.deepEqual(parseConfig(environment).TRUST_PROXY, ["10.0.0.0/8", "::1"]);
});

for (const [name, value] of Object.entries({
  DATABASE_URL: "mysql://tutti:secret@database.test",
  SMTP_URL: "https://tutti:secret@relay.test",
  SUPPORT_EMAIL: "a@tutti.test, b@tutti.test",
  MAIL_FROM: "nobody",
  PORT: "http",
  RATE_LIMIT_MAX: "-1",
  TRUST_PROXY: "true",
  RETENTION_DAYS: "1.5",
  MAIL_CONCURRENCY: "1000",
  LOG_LEVEL: "verbose"
})) {
  test(`names an invalid ${name} without quoting its value`, () => {
    assert.throws(
      () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value)
    );
  });
}

test("exits with every missing variable named", async () => {
  const server = spawnServer({});

  assert.equal(await server.exitCode, 1);
  assert.match(server.getOutput(), /DATABASE_URL.*SMTP_URL.*SUPPORT_EMAIL/);
});

test("fails to start with DATABASE_URL named when it is unreachable", async (context) => {
  const fixture = await createTestFixture(context);
  await fixture.database.startOutage();

  await assert.rejects(fixture.startServer(), /DATABASE_URL/);
});
