import { format } from "node:util";

// react-native-modal triggers this warning the first time that a modal opens.
const IGNORED_MESSAGE = /InteractionManager has been deprecated/;

const messages = [];

for (const level of ["warn", "error"]) {
	console[level] = (...parameters) => messages.push(`console.${level}: ${format(...parameters)}`);
}

afterEach(() => {
	const unexpectedMessages = messages.splice(0).filter((message) => !IGNORED_MESSAGE.test(message));
	if (unexpectedMessages.length > 0) {
		throw new Error(unexpectedMessages.join("\n\n"));
	}
});
