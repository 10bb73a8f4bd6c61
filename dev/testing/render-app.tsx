import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/app";
import { buildSessionStorage } from "@/dev/build-session-storage";
import { createFakeAdapters, type FakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import type { Workspace } from "@/lib/store/session-slice";
import type { ServerAddresses, TestBusiness, TestUser } from "./fixtures";

const url = process.env.TEST_API_URL;
const toolsUrl = process.env.TEST_TOOLS_URL;
if (!url || !toolsUrl) throw new Error("TEST_API_URL is not set; run `npm run test:screens`");

/** The real server that all screen tests share. Its clock stands at `TEST_NOW`. */
export const server: ServerAddresses = { url, toolsUrl };

interface RenderOptions {
  workspace?: Workspace;
  adapters?: FakeAdapters;
  apiBaseUrl?: string;
}

/** Renders the whole app, signed in as `user` if one is given, and returns its fake adapters. */
export async function renderApp(user?: TestUser, options: RenderOptions = {}): Promise<FakeAdapters> {
  const { workspace, adapters = createFakeAdapters(), apiBaseUrl = server.url } = options;
  if (user) await AsyncStorage.multiSet(buildSessionStorage(user.session, workspace));
  render(<App apiBaseUrl={apiBaseUrl} adapters={adapters} />);
  return adapters;
}

export async function renderTab(
  user: TestUser,
  tabName: string | RegExp,
  options?: RenderOptions,
): Promise<FakeAdapters> {
  const adapters = await renderApp(user, options);
  await pressControl("tab", tabName);
  return adapters;
}

/** Opens a row of the owner's Business tab. */
export async function renderBusinessRow({ owner }: TestBusiness, rowName: RegExp): Promise<FakeAdapters> {
  const adapters = await renderTab(owner, "Business");
  await pressButton(rowName);
  return adapters;
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name });
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
