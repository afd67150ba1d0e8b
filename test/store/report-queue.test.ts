import { selectReports } from "store/reports/selectors";
import { enqueueReport, submitReport } from "store/reports/thunks";
import { REPORT_VALUES } from "test/support/store/actions";
import { readStoredData } from "test/support/store/stored-data";
import {
  advanceTime,
  DAY_MS,
  launchApp,
  MINUTE_MS
} from "test/support/store/test-app";

async function launchWithReport(delivery, { isOnline = true } = {}) {
  const app = await launchApp({
    reports: { delivery },
    connectivity: { isOnline }
  });
  await app.dispatch(submitReport(REPORT_VALUES));
  await advanceTime();
  return {
    ...app,
    requests: app.services.reports.requests,
    getReport: () => selectReports(app.getState())[0]
  };
}

test("a report carries the form and the device's details only", async () => {
  const app = await launchWithReport("accepted");
  expect(app.requests).toEqual([
    {
      ...REPORT_VALUES,
      id: app.getReport().id,
      appVersion: "1.0.0",
      platform: "Android 15, Pixel 9",
      locale: "en"
    }
  ]);
});

test("an invalid report is not stored", async () => {
  const app = await launchApp();
  const values = { ...REPORT_VALUES, description: "Too short" };
  await expect(app.dispatch(submitReport(values))).rejects.toThrow("tooShort");
  expect((await readStoredData(app)).reports).toEqual([]);
});

test("a report is stored before its request ends", async () => {
  const app = await launchWithReport("manual");
  expect((await readStoredData(app)).reports).toMatchObject([
    { ...REPORT_VALUES, state: "sending" }
  ]);
});

test("an accepted report is sent once", async () => {
  const app = await launchWithReport("accepted");
  await advanceTime(DAY_MS);
  await app.restart();
  expect(app.getReport().state).toBe("sent");
  expect(app.requests).toHaveLength(1);
});

test("a rejected report fails at once", async () => {
  const app = await launchWithReport("rejected");
  await advanceTime(DAY_MS);
  expect(app.getReport().state).toBe("failed");
  expect(app.requests).toHaveLength(1);
});

test("retries follow after 1, 5, 30 and 30 minutes", async () => {
  const app = await launchWithReport("unavailable");
  for (const [index, delayMinutes] of [1, 5, 30, 30].entries()) {
    await advanceTime(delayMinutes * MINUTE_MS - 1);
    expect(app.requests).toHaveLength(index + 1);
    await advanceTime(1);
    expect(app.requests).toHaveLength(index + 2);
  }
});

test("the fifth failure is final", async () => {
  const app = await launchWithReport("unavailable");
  await advanceTime(DAY_MS);
  await app.restart();
  expect(app.getReport()).toMatchObject({ state: "failed", attempts: 5 });
  expect(app.requests).toHaveLength(5);
});

test("Retry gives a failed report five more attempts under its id", async () => {
  const app = await launchWithReport("unavailable");
  await advanceTime(DAY_MS);
  await app.dispatch(enqueueReport(app.getReport()));
  await advanceTime(DAY_MS);
  expect(app.requests).toEqual(Array(10).fill(app.requests[0]));
});

test("time offline uses no attempt", async () => {
  const app = await launchWithReport("unavailable", { isOnline: false });
  await advanceTime(DAY_MS);
  expect(app.getReport()).toMatchObject({ state: "queued", attempts: 0 });
  expect(app.requests).toEqual([]);
});

test("a reconnect sends what is due", async () => {
  const app = await launchWithReport("accepted", { isOnline: false });
  app.services.connectivity.setOnline(true);
  await advanceTime();
  expect(app.getReport().state).toBe("sent");
});

test("a reconnect, a foreground and a restart keep to the delay", async () => {
  const app = await launchWithReport("unavailable");
  app.services.connectivity.setOnline(false);
  app.services.connectivity.setOnline(true);
  await app.returnToForeground();
  await app.restart();
  expect(app.requests).toHaveLength(1);
  await advanceTime(MINUTE_MS);
  expect(app.requests).toHaveLength(2);
});

test("a foreground sends what fell due while timers were suspended", async () => {
  const app = await launchWithReport("unavailable");
  jest.setSystemTime(Date.now() + MINUTE_MS);
  await app.returnToForeground();
  expect(app.requests).toHaveLength(2);
});

test("a clock that is set back does not hold a report up", async () => {
  const app = await launchWithReport("unavailable");
  jest.setSystemTime(Date.now() - DAY_MS);
  await app.restart();
  expect(app.requests).toHaveLength(2);
});

test("a report that a kill left in sending goes out at start", async () => {
  const app = await launchWithReport("manual");
  app.services.reports.setState({ delivery: "accepted" });
  await app.restart();
  expect(app.getReport()).toMatchObject({ state: "sent", attempts: 1 });
});

test("a trigger during a request does not repeat it", async () => {
  const app = await launchWithReport("manual");
  await app.returnToForeground();
  app.services.reports.finishRequest("accepted");
  await advanceTime();
  expect(app.requests).toHaveLength(1);
});

test("queued reports go out oldest first", async () => {
  const app = await launchWithReport("accepted", { isOnline: false });
  await advanceTime(1000);
  await app.dispatch(submitReport({ ...REPORT_VALUES, category: "idea" }));
  app.services.connectivity.setOnline(true);
  await advanceTime();
  expect(app.requests.map(({ category }) => category)).toEqual(["bug", "idea"]);
});
