import Handlebars from "handlebars";
import type { ServerConfig } from "@/server/context";
import { LIGHT_COLORS, LOGO_SVG } from "@/shared/brand";
import { PAGE_STYLES } from "./page-styles";

export interface LinkPage {
  title: string;
  message: string | null;
  bookingCode?: string;
  /** What follows `dayleaf://` in the link that opens the app. */
  appPath?: string;
  phone?: { number: string; label: string };
  hint?: string;
}

interface StoreLink {
  label: string;
  url: string | undefined;
}

/**
 * The page loads no other resource, so the content security policy's `upgrade-insecure-requests` cannot break it over
 * plain HTTP. The stores come first, because on a phone that has the app the link opens the app instead of this page.
 */
const renderTemplate = Handlebars.compile<LinkPage & { storeLinks: StoreLink[] }>(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="${LIGHT_COLORS.forest}">
  <title>{{title}} · Dayleaf</title>
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header>${LOGO_SVG}Dayleaf</header>
  <main>
    <hgroup>
      <h1>{{title}}</h1>
      {{#if message}}<p>{{message}}</p>{{/if}}
    </hgroup>
    {{#if bookingCode}}<dl><dt>Booking code</dt><dd>{{bookingCode}}</dd></dl>{{/if}}
    {{#if appPath}}
      {{#if storeLinks}}
      <section>
        <h2>1. Get the app</h2>
        <nav>{{#each storeLinks}}<a href="{{url}}">{{label}}</a>{{/each}}</nav>
      </section>
      <section>
        <h2>2. Come back to continue</h2>
        <a class="secondary" href="dayleaf://{{appPath}}">Open in Dayleaf</a>
      </section>
      {{else}}
      <a href="dayleaf://{{appPath}}">Open in Dayleaf</a>
      {{/if}}
    {{/if}}
    {{#if hint}}<p class="hint">{{hint}}</p>{{/if}}
  </main>
  {{#with phone}}<footer><a href="tel:{{number}}">Or call {{label}}</a></footer>{{/with}}
</body>
</html>`);

/** Returns a complete HTML document, with every value escaped. */
export function renderLinkPage(page: LinkPage, { appStoreUrl, playStoreUrl }: ServerConfig): string {
  const storeLinks = [
    { label: "App Store", url: appStoreUrl },
    { label: "Google Play", url: playStoreUrl },
  ].filter(({ url }) => url);
  return renderTemplate({ ...page, storeLinks });
}
