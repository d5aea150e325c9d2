import { REQUEST_TIMEOUT_MS } from "./api/sendRequest";

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** @typedef {{type: string, id: string}} LiveEvent */

/**
 * Keeps one authenticated WebSocket open, and reconnects with exponential backoff.
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.token
 * @param {(url: string) => WebSocket} options.createWebSocket
 * @param {() => void} options.onConnect Called each time the server has accepted `token`.
 * @param {() => void} options.onDisconnect Called each time a connection fails or is lost.
 * @param {(event: LiveEvent) => void} options.onEvent
 * @returns {() => void} Closes the connection and stops reconnecting.
 */
export function subscribeToLiveEvents({
	url,
	token,
	createWebSocket,
	onConnect,
	onDisconnect,
	onEvent,
}) {
	let socket;
	let handshakeTimer;
	let reconnectTimer;
	let failureCount = 0;

	function openSocket() {
		socket = createWebSocket(url);
		socket.onopen = () => socket.send(JSON.stringify({ token }));
		socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
		socket.onclose = scheduleReconnect;
		handshakeTimer = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);
	}

	function closeSocket() {
		clearTimeout(handshakeTimer);
		clearTimeout(reconnectTimer);
		socket.onopen = null;
		socket.onmessage = null;
		socket.onclose = null;
		socket.close();
	}

	function handleMessage(message) {
		if (message.type === "ready") {
			clearTimeout(handshakeTimer);
			failureCount = 0;
			onConnect();
		} else {
			onEvent(message);
		}
	}

	function scheduleReconnect() {
		closeSocket();
		reconnectTimer = setTimeout(openSocket, calculateReconnectDelayMs(failureCount));
		failureCount += 1;
		onDisconnect();
	}

	openSocket();
	return closeSocket;
}

// The jitter keeps all clients from reconnecting at once after a server restart.
function calculateReconnectDelayMs(failureCount) {
	const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
	return delayMs * (0.5 + Math.random() / 2);
}
