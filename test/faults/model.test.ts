import * as fc from "fast-check";
import { selectMembers } from "store/groups/selectors";
import { COMMANDS, launchWithModel } from "test/support/store/group-model";
import {
  expectStoreToEqualDatabase,
  readStoredData
} from "test/support/store/stored-data";
import { advanceTime, SYSTEMS } from "test/support/store/test-app";

/** Listed again, so that most sequences have full groups and sends. */
const FREQUENT_COMMANDS = ["createGroup", "assignContacts", "sendText"];

const stepsArbitrary = fc.array(
  fc.record({
    command: fc.constantFrom(...FREQUENT_COMMANDS, ...Object.keys(COMMANDS)),
    choice: fc.nat(1000)
  }),
  { maxLength: 60, size: "max" }
);

async function expectAppToMatchModel(app, model) {
  const state = app.getState();
  const groups = Object.values(state.groups.groupsById);
  expect(groups).toHaveLength(model.groups.length);
  for (const { id, name, people } of model.groups) {
    expect(state.groups.groupsById[id]).toMatchObject({
      name,
      contactCount: people.size
    });
    const actualMembers = selectMembers(state, id).map((member) => [
      member.displayName,
      member.isUnavailable ? undefined : member.phoneNumber
    ]);
    expect(actualMembers.sort()).toEqual(
      [...people].map((person) => [person, model.numbers.get(person)]).sort()
    );
  }
  expect((await readStoredData(app)).sends).toHaveLength(model.sendCount);
}

test.each(SYSTEMS)(
  "random actions, contact changes and restarts on %s match the model",
  async (system) => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const { app, model } = await launchWithModel(system);
        for (const { command, choice } of steps) {
          await COMMANDS[command]({ app, model, choice });
          await advanceTime();
          await expectAppToMatchModel(app, model);
          await expectStoreToEqualDatabase(app);
        }
      }),
      { seed: SYSTEMS.indexOf(system) + 1, numRuns: 15 }
    );
  }
);
