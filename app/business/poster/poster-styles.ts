import { FOREST_GRADIENT, LIGHT_COLORS } from "@/shared/brand";

/** Print engines differ in how many pixels make a page. 660 by 900 pixels leave a margin on A4 and on Letter. */
export const POSTER_STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    color: ${LIGHT_COLORS.text}; font: 17px/1.35 -apple-system, Roboto, Inter, Helvetica, Arial, sans-serif;
    text-align: center; overflow-wrap: anywhere;
  }
  main {
    display: flex; flex-direction: column; justify-content: space-between; width: 660px; height: 900px;
    margin: 0 auto; padding-bottom: 24px;
    border: 2px solid ${LIGHT_COLORS.primaryText}; border-radius: 36px;
  }
  header {
    display: flex; flex-direction: column; justify-content: center; gap: 8px; min-height: 190px;
    margin: -2px; padding: 12px 36px; border-radius: 35px 35px 0 0;
    color: ${LIGHT_COLORS.onForest}; background: linear-gradient(135deg, ${FOREST_GRADIENT.join(", ")});
  }
  header p { color: ${LIGHT_COLORS.onForestAccent}; font-size: 24px; font-weight: 600; }
  h1 { font-size: 54px; line-height: 1.1; letter-spacing: -0.02em; text-wrap: balance; }
  h1.long { font-size: 30px; }
  figure svg { display: block; width: 310px; height: 310px; margin: 16px auto 0; }
  dt { color: ${LIGHT_COLORS.textSecondary}; }
  dd {
    padding-left: 12px; color: ${LIGHT_COLORS.forest};
    font-size: 60px; font-weight: 700; line-height: 1.1; letter-spacing: 12px;
  }
  ol { display: flex; gap: 12px; padding: 0 32px; list-style: none; }
  li { flex: 1; padding: 14px 12px; border-radius: 18px; background: ${LIGHT_COLORS.fill}; font-size: 16px; text-wrap: balance; }
  li b { display: block; color: ${LIGHT_COLORS.primaryText}; font-size: 19px; }
  footer { display: flex; align-items: center; gap: 8px; padding: 0 36px; }
  footer b { flex: none; color: ${LIGHT_COLORS.forest}; font-size: 20px; }
  footer p { flex: 1; padding-left: 24px; color: ${LIGHT_COLORS.textSecondary}; font-size: 14px; text-align: right; }
`;
