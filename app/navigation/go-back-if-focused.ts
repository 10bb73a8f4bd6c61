interface ScreenNavigation {
  isFocused(): boolean;
  goBack(): void;
}

/** Closes a screen after its request. If the user has left it meanwhile, `goBack` would close a different screen. */
export function goBackIfFocused(navigation: ScreenNavigation): void {
  if (navigation.isFocused()) navigation.goBack();
}
