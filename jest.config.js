function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ["<rootDir>/src", "<rootDir>/test"],
		testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
		resolver: "react-native-worklets/jest/resolver.js",
		setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeMocks.js"],
		setupFilesAfterEnv: [
			"<rootDir>/test/support/failOnConsole.js",
			"<rootDir>/test/support/resetState.js",
		],
	};
}

module.exports = {
	projects: [createProject("ios"), createProject("android")],
	// With a cold cache, the first test of a file also transforms the lazily required modules.
	testTimeout: 120_000,
};
