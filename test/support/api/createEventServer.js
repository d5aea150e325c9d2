/** The in-memory counterpart of the `/events` WebSocket. */
export function createEventServer() {
	const authenticatedSockets = new Set();
	const connectionUrls = [];
	const receivedMessages = [];
	let isRunning = true;

	function createWebSocket(url) {
		const socket = {
			send(data) {
				receivedMessages.push(JSON.parse(data));
				authenticatedSockets.add(socket);
				socket.onmessage({ data: JSON.stringify({ type: "ready" }) });
			},
			close: () => authenticatedSockets.delete(socket),
		};
		connectionUrls.push(url);
		Promise.resolve().then(() => (isRunning ? socket.onopen?.() : socket.onclose?.()));
		return socket;
	}

	return {
		createWebSocket,
		connectionUrls,
		receivedMessages,
		getConnectionCount: () => authenticatedSockets.size,

		/** @param {{type: string, id: string}} event */
		publish(event) {
			authenticatedSockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) }));
		},

		/** Closes every connection and refuses new ones until `start`. */
		stop() {
			isRunning = false;
			authenticatedSockets.forEach((socket) => socket.onclose());
		},

		start() {
			isRunning = true;
		},
	};
}
