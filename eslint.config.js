const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/*.test.*", "frontend/src/testing/**", "e2e/**"];

// A layer imports only from the layers after it. Type imports are exempt.
const LAYERS = [
  ["shell"],
  ["features"],
  ["widgets"],
  ["offline"],
  ["api"],
  ["device"],
  ["components", "hooks", "utils", "theme"],
];

function restrictLayerImports(directories, layerIndex) {
  // A feature uses relative paths for its own files, so "@/features" would be another feature.
  const forbiddenDirectories = [
    ...LAYERS.slice(0, layerIndex).flat(),
    ...directories.filter((name) => name === "features"),
    "testing",
  ];
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join("|")})/`,
      allowTypeImports: true,
      message: "Move the shared part to a lower layer.",
    },
    { regex: "/dev/", message: "The app must not import development tooling." },
  ];
  return {
    files: directories.map((directory) => `frontend/src/${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["backend", "**/dist", "**/.expo", "test-results", "frontend/src/api/generated.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    // tsc checks these without parsing every dependency again.
    rules: { "import/namespace": "off", "import/no-unresolved": "off" },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["frontend/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "localStorage",
        "sessionStorage",
        "navigator",
        "__DEV__",
      ],
      "no-restricted-syntax": [
        "error",
        ...["JSXText[value=/\\S/]", "JSXExpressionContainer > Literal"].map((child) => ({
          selector: `JSXElement:not([openingElement.name.name=/(Text|FormIntroduction)$/]) > ${child}`,
          message: "React Native rejects a string outside Text, although the browser preview renders it.",
        })),
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
  // tsc does not cover the tests.
  { files: ["e2e/**"], settings: { "import/ignore": ["node_modules"] }, rules: { "import/named": "error" } },
  ...LAYERS.map(restrictLayerImports),
]);
