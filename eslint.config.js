import babelParser from "@babel/eslint-parser";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const DEV = { group: ["**/dev/**", "@handrail/dev"], message: "The product never imports dev/." };

/** Imports run one way. `forbidden` is what the files may not reach. */
const layer = (files, forbidden = []) => ({
  files,
  ignores: ["**/test/**"],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          DEV,
          ...forbidden.map((pattern) => ({
            group: [pattern],
            message: "Imports run one way: see docs/architecture.md.",
          })),
        ],
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/.data", "**/android", "**/ios", "test-results"]),
  js.configs.recommended,
  {
    files: ["mobile/**/*.js", "dev/**/*.js"],
    extends: [expo],
    languageOptions: { ecmaVersion: "latest" },
    // The import plugin cannot read the server's decorators.
    settings: { "import/ignore": ["node_modules", "server/src"] },
  },
  {
    files: ["*.js", "{server,bench,e2e,dev}/**/*.js", "mobile/test/**/*.js", "mobile/*.config.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["mobile/test/screens/**/*.js"], languageOptions: { globals: globals.jest } },
  {
    files: ["server/src/**/*.js"],
    languageOptions: {
      parser: babelParser,
      parserOptions: { babelOptions: { cwd: `${import.meta.dirname}/server` } },
    },
  },
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },

  layer(["mobile/**/*.js", "server/**/*.js"]),
  layer(["core/**/*.js"], ["node:*", "@handrail/*"]),
  layer(
    ["mobile/{screens,components,navigation}/**/*.js"],
    ["**/database/*", "**/sync/*", "**/api/*", "**/device/*"],
  ),
  layer(["mobile/{hooks,context}/**/*.js"], ["**/screens/**", "**/components/**", "**/device/*"]),
  layer(["mobile/{database,sync,api}/**/*.js"], ["react*", "expo*", "**/hooks/*", "**/device/*"]),
  layer(["server/src/**/*.controller.js"], ["*.repository.js"]),
  layer(["server/src/**/*.repository.js"], ["*.service.js", "*.controller.js"]),
]);
