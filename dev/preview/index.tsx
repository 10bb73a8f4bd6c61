import "@/lib/intl-polyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { nativePasskeys } from "@/lib/device/passkeys";
import { MIN_SHELL_WIDTH, PreviewShell } from "./preview-shell";

/** End-to-end tests set neither variable: they serve the bare app from the API's own origin. */
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
const toolsUrl = process.env.EXPO_PUBLIC_TOOLS_URL;
// The passkey library works in a browser too.
const adapters = { ...createFakeAdapters(), passkeys: nativePasskeys };

// End-to-end tests read what the fakes recorded.
Object.assign(window, { fakeAdapters: adapters });

const isWideWindow = window.parent === window && window.innerWidth >= MIN_SHELL_WIDTH;

registerRootComponent(() =>
  toolsUrl && isWideWindow ? <PreviewShell toolsUrl={toolsUrl} /> : <App apiBaseUrl={apiBaseUrl} adapters={adapters} />,
);
