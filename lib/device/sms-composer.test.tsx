import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { nativeSmsComposer } from "./sms-composer";

jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockReset().mockResolvedValue({ result: "sent" });
});

it("opens the composer with the number and the message", async () => {
  await nativeSmsComposer.composeMessage("+4915123456789", "See you at 9");

  expect(sendSMSAsync.mock.calls).toEqual([[["+4915123456789"], "See you at 9"]]);
});

it.each(["sent", "cancelled", "unknown"])("returns the composer's result %s", async (result) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await nativeSmsComposer.composeMessage("+4915123456789", "")).toBe(result);
});

it("returns unavailable on a device without SMS", async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await nativeSmsComposer.composeMessage("+4915123456789", "")).toBe("unavailable");
  expect(sendSMSAsync).not.toHaveBeenCalled();
});
