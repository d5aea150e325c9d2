import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../src/App";
import { locationService } from "../src/services/adapters/locationService";
import { createApiClient } from "../src/services/api/client";
import { fakeCardVault } from "./fakes/cardVault";
import { createFakePushService } from "./fakes/pushService";
import { settings } from "./settings";

// Required conditionally, because importing react-native-maps throws in a browser.
function loadPlatformServices() {
	if (Platform.OS === "web") {
		return {
			DatePicker: require("./preview/DatePicker").default,
			fileService: require("./preview/fileService").fileService,
			MapView: require("./preview/MapView").default,
			sharingService: require("./preview/sharingService").sharingService,
			tokenStorage: require("./preview/tokenStorage").tokenStorage,
		};
	}
	return {
		DatePicker: require("../src/services/adapters/DatePicker").default,
		fileService: require("../src/services/adapters/fileService").fileService,
		MapView: require("../src/services/adapters/MapView").default,
		sharingService: require("../src/services/adapters/sharingService").sharingService,
		tokenStorage: require("../src/services/adapters/tokenStorage").tokenStorage,
	};
}

const apiClient = createApiClient({ baseUrl: settings.apiUrl, fetch });

/** @type {import("../src/hooks/useServices").Services} */
const services = {
	apiClient,
	cardVault: fakeCardVault,
	createWebSocket: (url) => new WebSocket(url),
	locationService,
	pushService: createFakePushService(apiClient, settings.pushPermission),
	...loadPlatformServices(),
};

registerRootComponent(() => <App services={services} />);
