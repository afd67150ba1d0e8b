import * as fc from "fast-check";
import { createDirectory } from "store/contacts/directory";
import { createTypedRecipient } from "store/contacts/recipients";
import { createContact } from "test/fakes/address-book";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  createNumber,
  createRecipients,
  NEW_NUMBER
} from "test/support/store/contacts";
import {
  createBatches,
  followPendingBatches,
  getBatchNumbers,
  summarizeBatches
} from "./batches";

function createBatchesWithStatuses(statuses, recipients) {
  return statuses.map((status, batchIndex) => ({
    sendId: "send",
    batchIndex,
    status,
    recipients: [
      recipients?.[batchIndex] ?? createTypedRecipient(createNumber(batchIndex))
    ]
  }));
}

describe("createBatches", () => {
  const recipientArbitrary = fc
    .tuple(fc.nat(60), fc.boolean())
    .map(([index, isUnavailable]) => ({
      ...createTypedRecipient(createNumber(index)),
      isUnavailable
    }));
  const draftArbitrary = fc.record({
    recipients: fc.array(recipientArbitrary, { maxLength: 150, size: "max" }),
    mode: fc.constantFrom("together", "individual"),
    batchSize: fc.option(fc.integer({ min: 1, max: 25 }))
  });

  test("puts every distinct available number in exactly one batch", () => {
    fc.assert(
      fc.property(draftArbitrary, (draft) => {
        const expectedNumbers = new Set(
          draft.recipients
            .filter(({ isUnavailable }) => !isUnavailable)
            .map(({ phoneNumber }) => phoneNumber)
        );
        expect(createBatches("send", draft).flatMap(getBatchNumbers)).toEqual([
          ...expectedNumbers
        ]);
      }),
      { seed: 1, numRuns: 300 }
    );
  });

  test.each([
    ["together", null, [23]],
    ["together", 10, [10, 10, 3]],
    ["individual", 10, Array(23).fill(1)]
  ])("sizes mode %s with batchSize %s", (mode, batchSize, expectedSizes) => {
    const recipients = Array.from({ length: 23 }, (_, index) =>
      createTypedRecipient(createNumber(index))
    );
    const batches = createBatches("send", { recipients, mode, batchSize });
    expect(batches.map((batch) => batch.recipients.length)).toEqual(
      expectedSizes
    );
  });
});

describe("summarizeBatches", () => {
  test.each([
    [["sent", "sent"], "sent"],
    [["sent", "failed"], "sent"],
    [["sent", "pending"], "unknown"],
    [["unconfirmed"], "unknown"],
    [["unknown", "skipped"], "unknown"],
    [["failed", "cancelled"], "failed"],
    [["skipped", "cancelled"], "cancelled"]
  ])("gives batches %j the status %s", (statuses, expected) => {
    expect(summarizeBatches(createBatchesWithStatuses(statuses)).status).toBe(
      expected
    );
  });

  test("counts the recipients by status", () => {
    const statuses = ["sent", "unknown", "unconfirmed", "failed", "pending"];
    expect(summarizeBatches(createBatchesWithStatuses(statuses))).toMatchObject(
      {
        recipientCount: 5,
        reachedCount: 2,
        unconfirmedCount: 1,
        pendingCount: 1
      }
    );
  });
});

describe("followPendingBatches", () => {
  /** The numbers of Ana's and Ben's batches after both contacts are edited. */
  function followNumbers(statuses, anaNumber, benNumber) {
    const contacts = [
      createContact(ANA.id, ANA.name, anaNumber),
      createContact(BEN.id, BEN.name, benNumber)
    ];
    return followPendingBatches(
      createBatchesWithStatuses(statuses, createRecipients(ANA, BEN)),
      createDirectory(contacts, "US", true)
    ).map(getBatchNumbers);
  }

  test("keeps the number of a batch that was sent", () => {
    expect(followNumbers(["sent", "pending"], NEW_NUMBER, BEN_NUMBER)).toEqual([
      [ANA_NUMBER],
      [BEN_NUMBER]
    ]);
  });

  test("leaves out a recipient whose new number was already texted", () => {
    expect(followNumbers(["sent", "pending"], ANA_NUMBER, ANA_NUMBER)).toEqual([
      [ANA_NUMBER],
      []
    ]);
  });

  test("texts a new number that two recipients share once", () => {
    expect(
      followNumbers(["pending", "pending"], NEW_NUMBER, NEW_NUMBER)
    ).toEqual([[NEW_NUMBER], []]);
  });

  test("keeps both recipients when they swap numbers", () => {
    expect(
      followNumbers(["pending", "pending"], BEN_NUMBER, ANA_NUMBER)
    ).toEqual([[BEN_NUMBER], [ANA_NUMBER]]);
  });
});
