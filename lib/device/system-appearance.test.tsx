import { Appearance } from "react-native";
import { nativeSystemAppearance } from "./system-appearance";

it.each([
  ["light", "light"],
  ["dark", "dark"],
  ["system", "unspecified"],
])("maps the appearance %s to the colour scheme %s", (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation(() => {});

  nativeSystemAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
