import { create, get } from "react-native-passkeys";
import { nativePasskeys } from "./passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn(), isSupported: jest.fn() }));

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

it("omits the members of a new credential that the server does not verify", async () => {
  const response = { clientDataJSON: "e30", attestationObject: "oA" };
  jest.mocked(create).mockResolvedValue({
    id: "aWQ",
    type: "public-key",
    clientExtensionResults: null,
    response: { ...response, transports: null, getPublicKey: () => null },
  });

  expect(await nativePasskeys.createCredential(OPTIONS)).toEqual({
    status: "completed",
    credential: { id: "aWQ", type: "public-key", response },
  });
});

it("returns an assertion whose optional members are null, as on Android", async () => {
  const response = { clientDataJSON: "e30", authenticatorData: "AA", signature: "AQ", userHandle: "Ag" };
  jest.mocked(get).mockResolvedValue({ id: "aWQ", rawId: null, type: "public-key", response });

  expect(await nativePasskeys.getCredential(OPTIONS)).toEqual({
    status: "completed",
    credential: { id: "aWQ", type: "public-key", response },
  });
});

it("reports a null credential as cancelled", async () => {
  jest.mocked(get).mockResolvedValue(null);

  expect(await nativePasskeys.getCredential(OPTIONS)).toEqual({ status: "cancelled" });
});

it.each([
  ["ERR_USER_CANCELLED", "User cancelled the passkey interaction", "cancelled"],
  ["ERR_BIOMETRIC", "Biometrics must be enabled", "unavailable"],
  ["Passkey Create", "UserCancelled", "cancelled"],
  ["Passkey Create", "DomError: InvalidStateError - One of the excluded credentials exists", "duplicate"],
  ["Passkey Create", "NotConfigured", "unavailable"],
])("reports the error %s with the message %j as %s", async (code, message, expectedStatus) => {
  jest.mocked(create).mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await nativePasskeys.createCredential(OPTIONS)).toEqual({ status: expectedStatus });
});
