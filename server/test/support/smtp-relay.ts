import { type ParsedMail, simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  /** The envelope's recipients. */
  recipients: string[];
  message: ParsedMail;
}

/** Starts a loopback SMTP server that records the mail it accepts. */
export async function startSmtpRelay() {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      try {
        const message = await simpleParser(stream);
        await relay.beforeAccept();
        relay.mails.push({ recipients, message });
        callback();
      } catch (error) {
        callback(error as Error);
      }
    }
  });
  // A killed client resets its connection.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address() as AddressInfo;

  const relay = {
    url: `smtp://127.0.0.1:${port}`,
    mails: [] as ReceivedMail[],
    /** Runs before each mail is accepted. Rejecting refuses the mail. */
    beforeAccept: async () => {},

    /** Withholds the response to the next mail until `accept` or `refuse`. */
    holdNextMail() {
      return new Promise<{ accept(): void; refuse(): void }>((resolveHold) => {
        relay.beforeAccept = () =>
          new Promise((accept, reject) => {
            relay.beforeAccept = async () => {};
            resolveHold({ accept, refuse: () => reject(new Error("Refused")) });
          });
      });
    },

    /** Closes the port, so that connections are refused. */
    startOutage: () => void server.server.close(),
    endOutage: () => once(server.listen(port, "127.0.0.1"), "listening"),
    stop: () => new Promise<void>((resolve) => server.close(resolve))
  };
  return relay;
}
