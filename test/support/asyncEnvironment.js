import { configure } from "@testing-library/react-native";

// With a cold cache, the first render of a screen also transforms its modules.
export const START_TIMEOUT_MS = 90_000;

configure({ asyncUtilTimeout: 10_000 });

// Cache expiry and the timeout of a held request outlive a test. A pending timer retains its test
// file's modules, so the worker's heap would grow with every file.
const timers = [];
const { setTimeout: setNodeTimeout } = globalThis;
globalThis.setTimeout = (...parameters) => {
	const timer = setNodeTimeout(...parameters).unref();
	timers.push(timer);
	return timer;
};
afterAll(() => timers.forEach((timer) => timer.close()));

beforeEach(() => {
	// Responses and events update the app at any time, so tests wait with findBy and waitFor.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
