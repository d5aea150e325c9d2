const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const JEST_GLOBALS = [
	"afterAll",
	"afterEach",
	"beforeAll",
	"beforeEach",
	"describe",
	"expect",
	"jest",
	"test",
];

// A directory of src/ may import only those that follow it.
const LAYERS = ["navigation", "components", "hooks", "services", "stores", "utils", "constants"];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
	target: `./src/${layer}`,
	from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
	message: `The import order is ${LAYERS.join(" > ")}.`,
}));

module.exports = defineConfig([
	globalIgnores([
		"**/.expo/",
		"coverage/",
		"dist/",
		"playwright-report/",
		"server/.venv/",
		"src/services/api/schema.d.ts",
		"test-results/",
	]),
	expoConfig,
	{
		// Without this, the import rules parse the source of every imported package.
		settings: { "import/ignore": ["node_modules"] },
		rules: { "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }] },
	},
	{
		files: ["index.js", "src/**/*.{js,jsx}"],
		rules: {
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/no-restricted-paths": [
				"error",
				{
					zones: [
						{
							target: ["./index.js", "./src"],
							from: ["./dev", "./e2e", "./test"],
							message: "Production code receives stand-ins through <App services>.",
						},
						...LAYER_ZONES,
					],
				},
			],
			"no-restricted-globals": [
				"error",
				{ name: "__DEV__", message: "Development-only behavior belongs in dev/." },
			],
		},
	},
	{
		files: ["**/*.config.js", "dev/**/*.mjs", "e2e/**/*.js", "scripts/**", "test/**/*.{js,jsx}"],
		languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
	},
	{
		files: ["test/**/*.{js,jsx}"],
		languageOptions: {
			globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, "readonly"])),
		},
	},
]);
