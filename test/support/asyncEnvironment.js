import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

// Cache expiry and the timeout of a held request outlive a test, and must not keep Jest running.
const { setTimeout: setReferencedTimeout } = globalThis;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();

beforeEach(() => {
	// Responses and events update the app at any time, so tests wait with findBy and waitFor.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
