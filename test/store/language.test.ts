import { selectLanguage } from "store/settings/selectors";
import { languageChosen } from "store/settings/slice";
import { applyLayoutDirection } from "store/settings/thunks";
import { launchApp } from "test/support/store/test-app";

async function chooseLanguage(app, language) {
  app.dispatch(languageChosen(language));
  await app.dispatch(applyLayoutDirection());
}

/** Launches three times, and applies the direction at each start. */
async function relaunch(app) {
  for (let launchCount = 0; launchCount < 3; launchCount++) {
    await app.restart();
    await app.dispatch(applyLayoutDirection());
  }
}

describe("the language", () => {
  test("follows a change of the device's language", async () => {
    const app = await launchApp();
    app.services.locale.setState({ languageTags: ["sv-SE", "zh-TW"] });
    await app.returnToForeground();
    expect(selectLanguage(app.getState())).toBe("zh-Hant");
  });

  test("that the user picks persists until it is cleared", async () => {
    const app = await launchApp({ locale: { languageTags: ["fr-FR"] } });
    await chooseLanguage(app, "ja");
    await app.restart();
    expect(selectLanguage(app.getState())).toBe("ja");
    await chooseLanguage(app, null);
    expect(selectLanguage(app.getState())).toBe("fr");
  });
});

describe("the layout direction", () => {
  test("needs no reload when it stays the same", async () => {
    const app = await launchApp();
    await chooseLanguage(app, "de");
    expect(app.services.locale.reloads).toEqual([]);
  });

  test("reloads once for each change", async () => {
    const app = await launchApp();
    for (const language of ["he", "ar", "en", "he"]) {
      await chooseLanguage(app, language);
      await relaunch(app);
    }
    expect(app.services.locale.reloads).toEqual([true, false, true]);
  });

  test("reloads once when it is applied twice at a time", async () => {
    const app = await launchApp();
    await Promise.all([chooseLanguage(app, "he"), chooseLanguage(app, "he")]);
    expect(app.services.locale.reloads).toEqual([true]);
  });

  test("does not loop when the reload has no effect", async () => {
    const app = await launchApp();
    app.services.locale.applyStoredDirection = () => {};
    await chooseLanguage(app, "he");
    await relaunch(app);
    expect(app.services.locale.reloads).toEqual([true]);
  });

  test("does not loop when the chosen language is lost", async () => {
    const app = await launchApp();
    await chooseLanguage(app, "he");
    app.kill();
    app.services.storage.items.delete("persist:settings");
    await relaunch(app);
    expect(app.services.locale.reloads).toEqual([true, false]);
  });

  test("does not reload when the reload cannot be recorded", async () => {
    const app = await launchApp({ locale: { languageTags: ["ar"] } });
    app.services.storage.setState({ isWriteFailing: true });
    await expect(app.dispatch(applyLayoutDirection())).rejects.toThrow();
    expect(app.services.locale.reloads).toEqual([]);
  });
});
