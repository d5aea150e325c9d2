import { format } from "node:util";

const messages = [];

for (const level of ["warn", "error"]) {
	console[level] = (...parameters) => messages.push(`console.${level}: ${format(...parameters)}`);
}

afterEach(() => {
	if (messages.length > 0) {
		throw new Error(messages.splice(0).join("\n\n"));
	}
});
