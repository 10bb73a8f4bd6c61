import "@/lib/intl-polyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";

/** End-to-end tests serve the preview from the API's own origin. */
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
const adapters = createFakeAdapters();

// End-to-end tests read what the fakes recorded.
Object.assign(window, { fakeAdapters: adapters });

registerRootComponent(() => <App apiBaseUrl={apiBaseUrl} adapters={adapters} />);
