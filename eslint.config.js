const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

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
