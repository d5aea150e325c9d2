import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../src/App";
import { locationService } from "../src/services/adapters/locationService";
import { sendUpload } from "../src/services/adapters/sendUpload";
import { createApiClient } from "../src/services/api/client";
import { fakeCardVault } from "./fakes/cardVault";
import { createFakePushService } from "./fakes/pushService";
import { settings } from "./settings";

// Required conditionally, because importing react-native-maps throws in a browser.
function loadPlatformServices() {
	if (Platform.OS === "web") {
		return {
			alarmService: require("./preview/alarmService").createAlarmService(),
			CodeScanner: require("./preview/CodeScanner").default,
			DatePicker: require("./preview/DatePicker").default,
			fileService: require("./preview/fileService").fileService,
			keepAwakeService: require("./preview/keepAwakeService").keepAwakeService,
			MapView: require("./preview/MapView").default,
			photoService: require("./preview/photoService").photoService,
			sharingService: require("./preview/sharingService").sharingService,
			TimePicker: require("./preview/TimePicker").default,
			tokenStorage: require("./preview/tokenStorage").tokenStorage,
		};
	}
	return {
		alarmService: require("../src/services/adapters/alarmService").createAlarmService(),
		CodeScanner: require("../src/components/native/CodeScanner").default,
		DatePicker: require("../src/components/native/DatePicker").default,
		fileService: require("../src/services/adapters/fileService").fileService,
		keepAwakeService: require("../src/services/adapters/keepAwakeService").keepAwakeService,
		MapView: require("../src/components/native/MapView").default,
		photoService: require("../src/services/adapters/photoService").photoService,
		sharingService: require("../src/services/adapters/sharingService").sharingService,
		TimePicker: require("../src/components/native/TimePicker").default,
		tokenStorage: require("../src/services/adapters/tokenStorage").tokenStorage,
	};
}

const apiClient = createApiClient({ baseUrl: settings.apiUrl, fetch, sendUpload });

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
