import { upsertRows } from "core/database/bulk";
import { createDatabase, type Queries } from "core/database/database";
import {
  writeGroups,
  writeImportDone,
  writeMembers
} from "core/database/group-repository";
import { writeReport } from "core/database/report-repository";
import {
  sendBatches,
  sendRecords,
  templates,
  type GroupMember
} from "core/database/schema";
import type { Services } from "core/services/services";
import { createStore } from "store/create-store";
import { getNameKey } from "store/groups/group-name";
import {
  createEmptyGroup,
  createMember,
  summarizeMembers
} from "store/groups/rules";
import { describePlatform } from "store/reports/rules";
import { createBatches, summarizeBatches } from "store/sends/batches";
import { entitlementReceived } from "store/settings/slice";
import { DELETED_CONTACT } from "./sample-contacts";
import type { SendSeed } from "./sample-content";
import { toDeviceGroup, type GroupSeed } from "./sample-groups";
import type { Scenario } from "./scenarios";

const HOUR_MS = 60 * 60 * 1000;

/** Writes the scenario's data into an empty database and empty storage. */
export async function seedScenario(scenario: Scenario, services: Services) {
  await createDatabase(services.openDatabase).write(async (queries) => {
    await seedGroups(queries, scenario);
    await seedTemplates(queries, scenario);
    await seedSends(queries, scenario);
    await seedReports(queries, scenario, services);
  });

  if (scenario.isPremium) {
    const store = await createStore(services);
    store.dispatch(
      entitlementReceived({ active: true, checkedAt: Date.now() })
    );
    await store.flushSettings();
  }
}

/** Avatar colors depend on the id, so a fixed id keeps screenshots stable. */
function getGroupId({ name }: GroupSeed) {
  return `group-${name}`;
}

function createMembers(seed: GroupSeed): GroupMember[] {
  const groupId = getGroupId(seed);
  return seed.entries.map((entry, index) => ({
    ...createMember(`${groupId}:${index}`, groupId, entry, "US"),
    isUnavailable: entry.contact === DELETED_CONTACT
  }));
}

async function seedGroups(queries: Queries, scenario: Scenario) {
  const deviceGroupIds = scenario.addressBook.groups.map(({ id }) => id);
  for (const seed of scenario.groups) {
    const members = createMembers(seed);
    const deviceGroupId = toDeviceGroup(seed).id;
    const group = {
      ...createEmptyGroup(getGroupId(seed), seed.name),
      ...summarizeMembers(members),
      ...(deviceGroupIds.includes(deviceGroupId) && {
        source: "device" as const,
        deviceGroupId,
        deviceGroupKey: getNameKey(seed.name)
      }),
      isNew: seed.isNew ?? false
    };
    await writeGroups(queries, [group]);
    await writeMembers(queries, [], members);
  }
  if (scenario.access === "granted") await writeImportDone(queries);
}

async function seedTemplates(queries: Queries, scenario: Scenario) {
  const rows = scenario.templates.map((values, index) => {
    const createdAt = Date.now() - (index + 1) * HOUR_MS;
    const id = `template:${index}`;
    return { ...values, id, createdAt, updatedAt: createdAt };
  });
  await upsertRows(queries, templates, [templates.id], rows);
}

function createSend(seed: SendSeed, sendIndex: number) {
  const { group, body, mode, statuses, ageHours } = seed;
  const id = `send:${sendIndex}`;
  const draft = { mode, batchSize: null, recipients: createMembers(group) };
  const batches = createBatches(id, draft).map((batch) => ({
    ...batch,
    status: statuses[batch.batchIndex] ?? batch.status
  }));
  const record = {
    id,
    groupId: getGroupId(group),
    groupName: group.name,
    body,
    mode,
    createdAt: Date.now() - Math.round(ageHours * HOUR_MS),
    recipients: batches.flatMap(({ recipients }) =>
      recipients.map(({ phoneNumber }) => phoneNumber)
    ),
    ...summarizeBatches(batches)
  };
  return { record, batches };
}

/** Writes in bulk: `writeSend` takes three statements per send. */
async function seedSends(queries: Queries, scenario: Scenario) {
  const sends = scenario.sends.map(createSend);
  await upsertRows(
    queries,
    sendRecords,
    [sendRecords.id],
    sends.map(({ record }) => record)
  );
  await upsertRows(
    queries,
    sendBatches,
    [sendBatches.sendId, sendBatches.batchIndex],
    sends.flatMap(({ batches }) => batches)
  );
}

async function seedReports(
  queries: Queries,
  scenario: Scenario,
  { device }: Services
) {
  for (const [index, seed] of scenario.reports.entries()) {
    const createdAt = Date.now() - (index + 1) * 48 * HOUR_MS;
    await writeReport(queries, {
      ...seed,
      replyEmail: null,
      appVersion: device.appVersion,
      platform: describePlatform(device),
      locale: "en",
      nextAttemptAt: createdAt,
      createdAt
    });
  }
}
