import { globalAgent } from "node:http";
import { afterAll, beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import "@/lib/intl-polyfills";
import { disableLiveUpdates } from "./live-updates";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottom-sheet-mock"));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The preset's native module lacks the function behind `performAndroidHapticsAsync`.
jest.mock("expo-haptics");

// FlashList renders no rows until it has measured itself. The library's own Jest setup is broken in version 2.0.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// A throttled write could land after its test has ended, and the next test would start with that user's data.
jest.mock("redux-remember", () => {
  const library = jest.requireActual("redux-remember");
  return {
    ...library,
    rememberEnhancer: (driver, keys, options) =>
      library.rememberEnhancer(driver, keys, { ...options, persistThrottle: 0 }),
  };
});

// The test phone is in Berlin, with US English settings and weeks that start on Monday.
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", regionCode: "US", currencyCode: "USD" }],
  getCalendars: () => [{ timeZone: "Europe/Berlin", uses24hourClock: false, firstWeekday: 2 }],
}));

// React's development build captures a stack trace for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
beforeEach(async () => {
  // Responses of the real server arrive outside `act`, so tests wait for the result with `findBy` queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  disableLiveUpdates();
  await AsyncStorage.clear();
});

// Each test file loads its own copy of axios, which would add its listeners to the sockets of earlier files.
afterAll(() => globalAgent.destroy());
