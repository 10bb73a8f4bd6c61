import { DARK_COLORS, LIGHT_COLORS as COLORS } from "@/shared/brand";

const FONT_FAMILY = "Inter, -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';

/** For mail apps that support the media query. `!important` overrides the inline styles. */
const DARK_STYLES = `
@media (prefers-color-scheme: dark) {
  body { background: ${DARK_COLORS.background} !important; }
  .card { background: ${DARK_COLORS.card} !important; }
  .card, .card td { border-color: ${DARK_COLORS.divider} !important; }
  .card, .line { color: ${DARK_COLORS.text} !important; }
  .secondary { color: ${DARK_COLORS.textSecondary} !important; }
  .highlight { background: ${DARK_COLORS.fill} !important; color: ${DARK_COLORS.onForestAccent} !important; }
  .cancelled { background: ${DARK_COLORS.dangerFill} !important; color: ${DARK_COLORS.danger} !important; }
  .link { color: ${DARK_COLORS.primaryText} !important; }
}`;

/** The leaf is a box with two rounded corners, because mail apps block SVG and remote images. */
const HEADER = `
<td style="padding:24px 24px 28px;background:${COLORS.forest};border-radius:20px 20px 0 0">
  <table ${TABLE_ATTRIBUTES}><tr>
    <td width="32"><div style="width:22px;height:22px;background:${COLORS.leaf};border-radius:11px 0"></div></td>
    <td style="font-size:16px;font-weight:600;color:${COLORS.onForestSecondary}">
      {{#if businessName}}{{businessName}}{{else}}Dayleaf{{/if}}
    </td>
  </tr></table>
  <h1 style="margin:28px 0 0;font-size:26px;line-height:32px;letter-spacing:-0.4px;color:${COLORS.onForest}">{{heading}}</h1>
</td>`;

const CODE = `
<p class="highlight" style="margin:20px 0 0;padding:20px 0 20px 8px;background:${COLORS.fill};border-radius:14px;text-align:center;
  font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;color:${COLORS.forest}">{{code}}</p>`;

const CANCELLED_STYLE = "{{#if isCancelled}}text-decoration:line-through{{/if}}";
const CARD = `
<table ${TABLE_ATTRIBUTES} width="100%" style="margin:20px 0 8px"><tr>
  <td class="{{#if isCancelled}}cancelled{{else}}highlight{{/if}}" style="padding:16px 18px;border-radius:14px;
    {{#if isCancelled}}background:${COLORS.dangerFill};color:${COLORS.danger}
    {{else}}background:${COLORS.fill};color:${COLORS.forest}{{/if}}">
    <div style="font-size:18px;line-height:26px;font-weight:700;{{#unless lines}}${CANCELLED_STYLE}{{/unless}}">{{title}}</div>
    <div>{{subtitle}}</div>
    <div style="${CANCELLED_STYLE}">
      {{#each lines}}<div class="line" style="padding-top:8px;font-size:15px;line-height:21px;color:${COLORS.text}">{{this}}</div>{{/each}}
    </div>
  </td>
</tr></table>`;

const DETAIL_CELL_STYLE = `padding:11px 0;border-bottom:1px solid ${COLORS.divider};font-size:15px;line-height:22px`;
const DETAILS = `
<table ${TABLE_ATTRIBUTES} width="100%">
  {{#each details}}
  <tr>
    <td class="secondary" width="80" valign="top" style="${DETAIL_CELL_STYLE};color:${COLORS.textSecondary}">{{label}}</td>
    <td style="${DETAIL_CELL_STYLE};font-weight:500;white-space:pre-line">
      {{~#if url}}<a class="link" href="{{url}}" style="color:${COLORS.primaryText}">{{value}}</a>{{else}}{{value}}{{/if~}}
    </td>
  </tr>
  {{/each}}
</table>`;

const BUTTON = `
<table ${TABLE_ATTRIBUTES} width="100%" style="margin-top:24px"><tr>
  <td align="center" style="background:${COLORS.primary};border-radius:14px;mso-padding-alt:14px">
    <a href="{{url}}" style="display:block;padding:14px;font-weight:600;color:${COLORS.onPrimary};text-decoration:none">{{label}}</a>
  </td>
</tr></table>`;

const FOOTER_TEXT = "{{#if businessName}}Sent by Dayleaf for {{businessName}}{{else}}Sent by Dayleaf{{/if}}";

/** Handlebars source for an `EmailContent`. Mail apps need tables and inline styles. */
export const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{subject}}</title>
  <style>${DARK_STYLES}</style>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table ${TABLE_ATTRIBUTES} width="100%"><tr><td align="center" style="padding:20px 12px">
    <table ${TABLE_ATTRIBUTES} width="100%"
      style="max-width:520px;font-family:${FONT_FAMILY};font-size:16px;line-height:24px;color:${COLORS.text};word-break:break-word">
      <tr>${HEADER}</tr>
      <tr>
        <td class="card" style="padding:24px;background:${COLORS.card};border:1px solid ${COLORS.divider};border-top:0;border-radius:0 0 20px 20px">
          <p style="margin:0">{{introduction}}</p>
          {{#if code}}${CODE}{{/if}}
          {{#with card}}${CARD}{{/with}}
          {{#if details}}${DETAILS}{{/if}}
          {{#with button}}${BUTTON}{{/with}}
          <p class="secondary" style="margin:20px 0 0;font-size:14px;line-height:20px;color:${COLORS.textSecondary}">{{hint}}</p>
        </td>
      </tr>
      <tr><td class="secondary" align="center" style="padding:16px;font-size:13px;line-height:18px;color:${COLORS.textSecondary}">${FOOTER_TEXT}</td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;

export const TEXT_TEMPLATE = `{{heading}}

{{introduction}}

{{#if code}}
{{code}}

{{/if}}
{{#with card}}
{{title}}
{{subtitle}}
{{#each lines}}
- {{this}}
{{/each}}

{{/with}}
{{#if details}}
{{#each details}}
{{label}}: {{value}}
{{/each}}

{{/if}}
{{#with button}}
{{label}}: {{url}}

{{/with}}
{{hint}}

${FOOTER_TEXT}
`;
