import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**"];

/** The directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "lib", "constants", "shared"],
  components: ["hooks", "lib", "constants", "shared"],
  hooks: ["lib", "constants", "shared"],
  lib: ["constants", "shared"],
  constants: ["shared"],
  shared: [],
  server: ["drizzle", "shared"],
  drizzle: ["shared"],
};
const SOURCE_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), "dev", "e2e", "bench"];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: SOURCE_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
}));

/** TypeScript, Node and Chromium have these, so only a phone would fail. */
const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  ...["Map", "Object"].map((object) => ({ object, property: "groupBy" })),
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"] },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

export default defineConfig([
  globalIgnores(["**/dist", ".cache", "**/.expo", "android", "ios", "screenshots", "test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The type checker reports the same faults without parsing every dependency again.
      "import/namespace": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { zones: [...importZones, { target: "index.ts", from: "dev" }] }],
    },
  },
  {
    files: ["{app,components,constants,hooks,lib,shared}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_IN_HERMES],
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import a subpath, or Metro bundles every function." },
      ],
    },
  },
  {
    files: ["e2e/**"],
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
]);
