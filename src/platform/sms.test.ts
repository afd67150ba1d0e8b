import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { createSmsComposer } from "./sms";

jest.mock("expo-sms", () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn()
}));

const composer = createSmsComposer();

beforeEach(() => sendSMSAsync.mockReset());

it("reports a device that cannot send", async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await composer.isAvailable()).toBe(false);
});

it("passes the numbers and the body unchanged", async () => {
  sendSMSAsync.mockResolvedValue({ result: "sent" });

  await composer.open(["+12125550123", "22395"], "Room #4; 100% & more?");

  expect(sendSMSAsync).toHaveBeenCalledWith(
    ["+12125550123", "22395"],
    "Room #4; 100% & more?"
  );
});

it.each(["sent", "cancelled", "unknown"])("resolves to %s", async (result) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await composer.open(["22395"], "Hi")).toBe(result);
});

it("rejects when the composer fails", async () => {
  sendSMSAsync.mockRejectedValue(new Error("No messaging application"));

  await expect(composer.open(["22395"], "Hi")).rejects.toThrow("No messaging");
});

it.each(["5550123;45", "5550123,45", "5550123#", "5550123?body=x", "555%3B45"])(
  "opens no composer for %s, which would corrupt Android's URI",
  async (phoneNumber) => {
    await expect(composer.open(["22395", phoneNumber], "Hi")).rejects.toThrow(
      "phoneNumbers[1]"
    );
    expect(sendSMSAsync).not.toHaveBeenCalled();
  }
);
