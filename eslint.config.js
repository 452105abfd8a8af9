const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import the layers after it, and none of those before it. */
const LAYERS = [
  ["dev", "test-support"],
  ["app"],
  ["component"],
  ["src/hooks", "src/stores", "src/context"],
  ["src/services"],
  ["src/domain"],
];

const TEST_FILES = ["**/__tests__/**", "test-support/**", "e2e/**"];

function restrictImports(files, directories, packages = []) {
  const group = [...directories.map((directory) => `@/${directory}/*`), "../*", ...packages];
  const message = "Imports use the @/ alias and run app → component → hooks → services → domain.";
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

const layerRules = LAYERS.slice(1).map((directories, index) =>
  restrictImports(
    directories.map((directory) => `${directory}/**`),
    LAYERS.slice(0, index + 1).flat(),
    directories.includes("src/domain") ? ["react", "react-native*", "expo*"] : [],
  ),
);

module.exports = defineConfig([
  { ignores: ["**/dist", "server", ".cache", "**/.expo", "src/generated", "playwright-report"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["app/**", "component/**", "src/**"],
    rules: { "no-console": "error" },
  },
  restrictImports(["index*.ts", "src/**"], LAYERS[0]),
  ...layerRules,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
