import Handlebars from "handlebars";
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
