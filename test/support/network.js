import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";

/** Disconnects `api` and emits NetInfo's "no network" state, until the returned function is called. */
export function enableAirplaneMode(api) {
	const reconnectServer = api.disconnectServer();
	emitNetInfoState({ isConnected: false, isInternetReachable: false });

	return () => {
		reconnectServer();
		emitNetInfoState({ isConnected: true, isInternetReachable: null });
	};
}

export function emitNetInfoState(state) {
	const [listener] = NetInfo.addEventListener.mock.lastCall;
	act(() => listener(state));
}
