import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ERROR_MESSAGES } from "../../src/constants/errorMessages";

const SERVER_SOURCE_DIRECTORY = path.resolve(__dirname, "../../server/swingby");

function findServerErrorCodes() {
	return readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true })
		.filter((filePath) => path.basename(filePath) === "errors.py")
		.map((filePath) => readFileSync(path.join(SERVER_SOURCE_DIRECTORY, filePath), "utf8"))
		.flatMap((source) => [...source.matchAll(/^\s+code\b.* = "(\w+)"$/gm)])
		.map(([, code]) => code);
}

test.each(findServerErrorCodes())("ERROR_MESSAGES has text for the server's code %s", (code) => {
	expect(ERROR_MESSAGES[code]).toEqual(expect.any(String));
});
