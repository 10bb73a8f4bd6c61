import { DARK_COLORS, FOREST_GRADIENT, LIGHT_COLORS } from "@/shared/brand";

function toCustomProperties(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(" ");
}

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${toCustomProperties(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${toCustomProperties(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 24px;
  min-height: 100vh; min-height: 100dvh; padding: 24px 18px;
  background: var(--forest) linear-gradient(160deg, ${FOREST_GRADIENT.join(", ")});
  font: 1rem/1.4 Inter, system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 10px; color: var(--onForest); font-size: 1.375rem; font-weight: 700; }
main {
  display: grid; gap: 16px; width: 100%; max-width: 400px; padding: 28px 20px 24px;
  border-radius: 24px; background: var(--card); color: var(--text);
}
hgroup { display: grid; gap: 6px; }
h1 { font-size: clamp(1.25rem, 6.2vw, 1.5rem); line-height: 1.25; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 0.9375rem; font-weight: 600; }
p, dt { color: var(--textSecondary); text-wrap: balance; }
dl { padding: 12px; border: 1px dashed var(--inputBorder); border-radius: 16px; }
dt, .hint { font-size: 0.8125rem; }
dd { color: var(--primaryText); font-size: 2rem; font-weight: 700; letter-spacing: 0.16em; text-indent: 0.16em; user-select: all; }
section { display: grid; gap: 8px; margin-top: 4px; }
nav { display: flex; flex-wrap: wrap; gap: 8px; }
nav a { flex: 1; white-space: nowrap; }
a {
  display: block; padding: 15px 8px; border-radius: 14px; background: var(--primary); color: var(--onPrimary);
  font-weight: 600; text-decoration: none;
}
a.secondary { background: var(--fill); color: var(--primaryText); }
footer a { margin-top: -12px; background: none; color: var(--onForest); text-decoration: underline; text-underline-offset: 3px; }
a:active { opacity: 0.65; }
`;
