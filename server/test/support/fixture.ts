import { parseConfig } from "../../src/config";
import { createLogger } from "../../src/logger";
import { startServer } from "../../src/server";
import { createTestDatabase } from "./database";
import { spawnServer } from "./server-process";
import { startSmtpRelay } from "./smtp-relay";
import { waitUntil } from "./wait-until";

export const SUPPORT_EMAIL = "support@tutti.test";

/** Creates a database and an SMTP relay, and starts servers that use them. */
export async function createFixture() {
  const database = await createTestDatabase();
  const relay = await startSmtpRelay();
  const stopFunctions: (() => Promise<unknown>)[] = [];
  const baseEnvironment = {
    DATABASE_URL: database.url,
    SMTP_URL: relay.url,
    SUPPORT_EMAIL,
    HOST: "127.0.0.1",
    PORT: "0",
    RATE_LIMIT_MAX: "10000"
  };

  return {
    database,
    relay,

    /** Starts a server in this process and returns its URL. */
    async startServer(environment: NodeJS.ProcessEnv = {}) {
      const config = parseConfig({ ...baseEnvironment, ...environment });
      const server = await startServer(config, createLogger("silent"));
      stopFunctions.push(server.stop);
      return server.url;
    },

    /** Starts a server in a child process, for signals and log output. */
    async startServerProcess(environment: NodeJS.ProcessEnv = {}) {
      const server = spawnServer({ ...baseEnvironment, ...environment });
      stopFunctions.push(() => server.kill("SIGKILL"));
      return { ...server, url: await server.waitUntilStarted() };
    },

    /** Waits until no mail job remains, then returns the mails for `reportId`. */
    async waitForMails(reportId: string) {
      await waitUntil(async () => (await database.countMailJobs()) === 0);
      return relay.mails.filter(({ message }) =>
        message.messageId?.includes(reportId)
      );
    },

    async dispose() {
      await Promise.all(stopFunctions.map((stop) => stop()));
      await relay.stop();
      await database.drop();
    }
  };
}

/** Creates a fixture that is disposed when the test of `context` ends. */
export async function createTestFixture(context: {
  after(callback: () => Promise<void>): void;
}) {
  const fixture = await createFixture();
  context.after(fixture.dispose);
  return fixture;
}
