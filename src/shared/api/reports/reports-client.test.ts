import { createReportsClient } from "./reports-client";

const REPORT = {
  id: "0b9f6f0e-5f4b-4d0c-9a55-3c1f4f7f2a10",
  category: "bug",
  description: "The list does not scroll.",
  replyEmail: null,
  appVersion: "1.0.0",
  platform: "iOS 18.1, iPhone 15",
  locale: "en"
};

let fetchMock;

function submitReport(baseUrl = "https://reports.test") {
  return createReportsClient(baseUrl).submit(REPORT);
}

function mockResponse(status, body) {
  fetchMock.mockResolvedValue(new Response(body, { status }));
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, "fetch");
  mockResponse(200, JSON.stringify({ id: REPORT.id }));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("posts the report as JSON", async () => {
  await submitReport();

  expect(fetchMock).toHaveBeenCalledWith(
    "https://reports.test/reports",
    expect.objectContaining({
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(REPORT)
    })
  );
});

test("keeps the path prefix of a base URL with a trailing slash", async () => {
  await submitReport("https://reports.test/api/");

  expect(fetchMock.mock.calls[0][0]).toBe("https://reports.test/api/reports");
});

test("returns accepted for a 200 that echoes the id", async () => {
  expect(await submitReport()).toBe("accepted");
});

test.each([
  ["an HTML page", "<html>Sign in to the Wi-Fi</html>"],
  ["another id", '{"id":"other"}'],
  ["null", "null"],
  ["an empty body", ""]
])("returns unavailable for a 200 with %s", async (_, body) => {
  mockResponse(200, body);

  expect(await submitReport()).toBe("unavailable");
});

test.each([400, 404, 413, 429])("returns rejected for %i", async (status) => {
  mockResponse(status, "");

  expect(await submitReport()).toBe("rejected");
});

test.each([202, 302, 500, 503])(
  "returns unavailable for %i even with the id",
  async (status) => {
    mockResponse(status, JSON.stringify({ id: REPORT.id }));

    expect(await submitReport()).toBe("unavailable");
  }
);

test("returns unavailable for a network error", async () => {
  fetchMock.mockRejectedValue(new TypeError("Network request failed"));

  expect(await submitReport()).toBe("unavailable");
});

test("aborts the request at 15 seconds", async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));
  const delivery = submitReport();
  const { signal } = fetchMock.mock.calls[0][1];

  await jest.advanceTimersByTimeAsync(14_999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(signal.aborted).toBe(true);
  expect(await delivery).toBe("unavailable");
});

test("times out when the response body never ends", async () => {
  mockResponse(200, new ReadableStream());
  const delivery = submitReport();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await delivery).toBe("unavailable");
});

test("clears its timer after a response", async () => {
  fetchMock.mockResolvedValue({ status: 500 });

  await submitReport();

  expect(jest.getTimerCount()).toBe(0);
});
