import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./src/App";
import { createAlarmService } from "./src/services/adapters/alarmService";
import { createCardVault } from "./src/services/adapters/cardVault";
import CodeScanner from "./src/services/adapters/CodeScanner";
import DatePicker from "./src/services/adapters/DatePicker";
import { fileService } from "./src/services/adapters/fileService";
import { keepAwakeService } from "./src/services/adapters/keepAwakeService";
import { locationService } from "./src/services/adapters/locationService";
import MapView from "./src/services/adapters/MapView";
import { photoService } from "./src/services/adapters/photoService";
import { createPushService } from "./src/services/adapters/pushService";
import { sendUpload } from "./src/services/adapters/sendUpload";
import { sharingService } from "./src/services/adapters/sharingService";
import TimePicker from "./src/services/adapters/TimePicker";
import { tokenStorage } from "./src/services/adapters/tokenStorage";
import { createApiClient } from "./src/services/api/client";

const { apiUrl, cardVaultUrl } = Constants.expoConfig.extra;
if (!apiUrl || !cardVaultUrl) {
	throw new Error(
		`API_URL and CARD_VAULT_URL must be set at build time: API_URL=${apiUrl}, CARD_VAULT_URL=${cardVaultUrl}`,
	);
}

const apiClient = createApiClient({ baseUrl: apiUrl, fetch, sendUpload });

/** @type {import("./src/hooks/useServices").Services} */
const services = {
	alarmService: createAlarmService(),
	apiClient,
	cardVault: createCardVault({ baseUrl: cardVaultUrl, fetch }),
	CodeScanner,
	createWebSocket: (url) => new WebSocket(url),
	DatePicker,
	fileService,
	keepAwakeService,
	locationService,
	MapView,
	photoService,
	pushService: createPushService(apiClient),
	sharingService,
	TimePicker,
	tokenStorage,
};

registerRootComponent(() => <App services={services} />);
