import NetInfo from "@react-native-community/netinfo";

import { checkHealth } from "./api/health";

export const RECOVERY_CHECK_INTERVAL_MS = 2_000;

/**
 * Reports "offline" when NetInfo does or `GET /health` fails, and "online" once that route answers.
 * @param {import("./api/client").ApiClient} apiClient
 * @param {(isOffline: boolean) => void} onChange
 */
export function startConnectivityMonitor(apiClient, onChange) {
	let isOffline = false;
	let pendingCheck = null;
	let recoveryTimer;

	function cancelCheck() {
		pendingCheck = null;
		clearTimeout(recoveryTimer);
	}

	function setIsOffline(nextIsOffline) {
		cancelCheck();
		if (nextIsOffline) {
			recoveryTimer = setTimeout(checkServer, RECOVERY_CHECK_INTERVAL_MS);
		}
		if (nextIsOffline !== isOffline) {
			isOffline = nextIsOffline;
			onChange(isOffline);
		}
	}

	async function checkServer() {
		cancelCheck();
		const check = isServerReachable(apiClient);
		pendingCheck = check;
		const isReachable = await check;
		// A request sent over the previous network can time out after a newer one has succeeded.
		if (pendingCheck === check) {
			setIsOffline(!isReachable);
		}
	}

	function handleNetInfoChange({ isConnected, isInternetReachable }) {
		// Both fields are null while NetInfo has no result.
		if (isConnected === false || isInternetReachable === false) {
			setIsOffline(true);
		} else if (isOffline) {
			checkServer();
		}
	}

	// NetInfo's default reachabilityUrl belongs to a third party.
	NetInfo.configure({
		reachabilityUrl: `${apiClient.baseUrl}/health`,
		reachabilityMethod: "GET",
		reachabilityTest: async (response) => response.ok,
	});
	const unsubscribeFromNetInfo = NetInfo.addEventListener(handleNetInfoChange);

	return {
		/** Starts a health check, because one failure may concern only its route or another host. */
		reportFailure() {
			if (!isOffline && !pendingCheck) {
				checkServer();
			}
		},

		stop() {
			unsubscribeFromNetInfo();
			cancelCheck();
		},
	};
}

async function isServerReachable(apiClient) {
	try {
		await checkHealth(apiClient);
		return true;
	} catch {
		return false;
	}
}
