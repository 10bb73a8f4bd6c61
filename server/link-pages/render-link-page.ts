import Handlebars from "handlebars";
import { LIGHT_COLORS, LOGO_PATHS } from "@/shared/brand";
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

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="30" height="30" viewBox="10 10 44 44" aria-hidden="true">
  <path d="${LOGO_PATHS.leaf}" fill="${LIGHT_COLORS.leaf}"/>
  <path d="${LOGO_PATHS.clockHands}" fill="none" stroke="${LIGHT_COLORS.forest}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

/**
 * Returns a complete HTML document, with every value escaped. It loads no other resource, so the content security
 * policy's `upgrade-insecure-requests` cannot break it over plain HTTP.
 */
export const renderLinkPage = Handlebars.compile<LinkPage>(`<!doctype html>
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
    <nav>
      <a href="dayleaf://{{appPath}}">Open in Dayleaf</a>
      {{#if phone}}<a class="secondary" href="tel:{{phone.number}}">Call {{phone.label}}</a>{{/if}}
    </nav>
    {{/if}}
    {{#if hint}}<p class="hint">{{hint}}</p>{{/if}}
  </main>
</body>
</html>`);
