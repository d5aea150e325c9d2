import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import { concurrently } from "concurrently";

const API_PORT = process.env.API_PORT ?? "8000";
const EXPO_PORT = process.env.EXPO_PORT ?? "8081";

function findLanAddress() {
	return Object.values(networkInterfaces())
		.flat()
		.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

function printInstructions() {
	const lanAddress = findLanAddress();
	const phoneInstruction = lanAddress
		? `open exp://${lanAddress}:${EXPO_PORT} in Expo Go, on the same network`
		: "connect this computer to a network and start again";
	console.log(`
Swingby
  Browser preview  http://localhost:${EXPO_PORT}
  Phone            ${phoneInstruction}
  API              http://localhost:${API_PORT}
  Test logins      dev/README.md; sign-in codes are printed below
`);
}

if (!existsSync("server/.venv")) {
	console.error("server/.venv is missing: install the server's packages as README.md describes.");
	process.exit(1);
}

printInstructions();

const { result } = concurrently(
	[
		{
			name: "server",
			cwd: "server",
			// Phones reach the API over the local network.
			command: `.venv/bin/python -m dev.main --host 0.0.0.0 --port ${API_PORT}`,
			env: { PYTHONUNBUFFERED: "1" },
		},
		{
			name: "app",
			command: `expo start dev --port ${EXPO_PORT}`,
			env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_PORT: API_PORT },
		},
	],
	{ killOthersOn: ["failure", "success"], prefixColors: ["cyan", "yellow"] },
);

// concurrently has already printed which command failed.
result.catch(() => process.exit(1));
