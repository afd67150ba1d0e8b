import {
  selectTemplates,
  selectTemplateSearchIndex
} from "store/templates/selectors";
import {
  commitTemplate,
  deleteTemplate,
  loadTemplates,
  saveTemplate
} from "store/templates/thunks";
import { advanceTime, launchApp } from "test/support/store/test-app";

const VALUES = { title: "Practice", body: "Café at six,\n{name}" };

async function launchWithTemplate() {
  const app = await launchApp({ isPremium: true });
  return { app, template: await app.dispatch(saveTemplate(null, VALUES)) };
}

async function reloadTemplates(app) {
  await app.restart();
  await app.dispatch(loadTemplates());
  return selectTemplates(app.getState());
}

test("an edit keeps the template's id and creation time", async () => {
  const { app, template } = await launchWithTemplate();
  await advanceTime(1000);
  await app.dispatch(saveTemplate(template.id, { ...VALUES, title: "Match" }));
  expect(await reloadTemplates(app)).toEqual([
    { ...template, title: "Match", updatedAt: template.createdAt + 1000 }
  ]);
});

test("Undo brings a deleted template back", async () => {
  const { app, template } = await launchWithTemplate();
  await app.dispatch(deleteTemplate(template.id));
  expect(await reloadTemplates(app)).toEqual([]);
  await app.dispatch(commitTemplate(template));
  expect(await reloadTemplates(app)).toEqual([template]);
});

test.each([
  ["a blank title", { title: " " }, "empty"],
  ["a title of 41 characters", { title: "a".repeat(41) }, "tooLong"],
  ["an empty body", { body: "" }, "empty"],
  ["a body of 1,001 characters", { body: "a".repeat(1001) }, "tooLong"]
])("%s is refused", async (_title, changes, error) => {
  const { app, template } = await launchWithTemplate();
  await expect(
    app.dispatch(saveTemplate(template.id, { ...VALUES, ...changes }))
  ).rejects.toThrow(error);
});

test("an emoji counts as one character", async () => {
  const app = await launchApp({ isPremium: true });
  const values = { title: "🎻".repeat(40), body: "🎻".repeat(1000) };
  await app.dispatch(saveTemplate(null, values));
  expect(await reloadTemplates(app)).toMatchObject([values]);
});

test("search covers the title and the body", async () => {
  const { app, template } = await launchWithTemplate();
  const index = selectTemplateSearchIndex(app.getState());
  expect(index.search("prac cafe")).toEqual([template]);
});

test("a load that failed can be repeated", async () => {
  const { app, template } = await launchWithTemplate();
  await app.restart();
  app.services.database.failStatement(1);
  await app.dispatch(loadTemplates());
  expect(app.getState().templates.status).toBe("failed");
  await app.dispatch(loadTemplates());
  expect(selectTemplates(app.getState())).toEqual([template]);
});
