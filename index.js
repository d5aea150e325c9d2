import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./src/App";
import CodeScanner from "./src/components/native/CodeScanner";
import DatePicker from "./src/components/native/DatePicker";
import MapView from "./src/components/native/MapView";
import TimePicker from "./src/components/native/TimePicker";
import { createAlarmService } from "./src/services/adapters/alarmService";
import { createCardVault } from "./src/services/adapters/cardVault";
import { fileService } from "./src/services/adapters/fileService";
import { keepAwakeService } from "./src/services/adapters/keepAwakeService";
import { locationService } from "./src/services/adapters/locationService";
import { photoService } from "./src/services/adapters/photoService";
import { createPushService } from "./src/services/adapters/pushService";
import { sendUpload } from "./src/services/adapters/sendUpload";
import { sharingService } from "./src/services/adapters/sharingService";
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
