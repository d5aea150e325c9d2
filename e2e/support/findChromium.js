import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell comes first, because it opens a page in less than half the time.
const EXECUTABLE_NAMES = [
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
];

export function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		process.env.PATH.split(path.delimiter)
			.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
			.find((candidatePath) => existsSync(candidatePath));
	if (!executablePath) {
		throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}; set CHROMIUM_PATH`);
	}
	return executablePath;
}
