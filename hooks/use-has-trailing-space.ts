import { useWindowDimensions } from "react-native";

const MIN_SCALED_WINDOW_WIDTH = 375;
const MAX_TITLE_LENGTH = 20;

/** Returns true if a list row has space for a badge or button beside `title`, given the window's width and the text size. */
export function useHasTrailingSpace(title = ""): boolean {
  const { width, fontScale } = useWindowDimensions();
  return title.length <= MAX_TITLE_LENGTH && width / fontScale >= MIN_SCALED_WINDOW_WIDTH;
}
