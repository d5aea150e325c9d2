import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
const HEALTH_POLL_INTERVAL_MS = 100;

/** Starts the dev server on a free port, with a database of its own that `stop` drops. */
export async function startDevServer({ isSeeded }) {
	const port = await findFreePort();
	const url = `http://127.0.0.1:${port}`;
	const seedArguments = isSeeded ? [] : ["--empty"];
	const serverProcess = spawn(
		path.join(SERVER_DIRECTORY, ".venv/bin/python"),
		["-m", "dev.main", "--port", String(port), "--temporary-database", ...seedArguments],
		{ cwd: SERVER_DIRECTORY, stdio: ["ignore", "ignore", "pipe"] },
	);
	const closed = once(serverProcess, "close");
	let log = "";
	serverProcess.stderr.on("data", (chunk) => {
		log += chunk;
	});

	while (!(await isHealthy(url))) {
		if (serverProcess.exitCode !== null) {
			throw new Error(`dev server exited with code ${serverProcess.exitCode}:\n${log}`);
		}
		await sleep(HEALTH_POLL_INTERVAL_MS);
	}

	return {
		url,
		getLog: () => log,
		async stop() {
			serverProcess.kill("SIGTERM");
			await closed;
		},
	};
}

async function findFreePort() {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
}

function isHealthy(url) {
	return fetch(`${url}/health`).then(
		(response) => response.ok,
		() => false,
	);
}
