import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./src/App";
import { createCardVault } from "./src/services/adapters/cardVault";
import DatePicker from "./src/services/adapters/DatePicker";
import { fileService } from "./src/services/adapters/fileService";
import { locationService } from "./src/services/adapters/locationService";
import MapView from "./src/services/adapters/MapView";
import { createPushService } from "./src/services/adapters/pushService";
import { sharingService } from "./src/services/adapters/sharingService";
import { tokenStorage } from "./src/services/adapters/tokenStorage";
import { createApiClient } from "./src/services/api/client";

const { apiUrl, cardVaultUrl } = Constants.expoConfig.extra;
if (!apiUrl || !cardVaultUrl) {
	throw new Error(
		`API_URL and CARD_VAULT_URL must be set at build time: API_URL=${apiUrl}, CARD_VAULT_URL=${cardVaultUrl}`,
	);
}

const apiClient = createApiClient({ baseUrl: apiUrl, fetch });

/** @type {import("./src/hooks/useServices").Services} */
const services = {
	apiClient,
	cardVault: createCardVault({ baseUrl: cardVaultUrl, fetch }),
	createWebSocket: (url) => new WebSocket(url),
	DatePicker,
	fileService,
	locationService,
	MapView,
	pushService: createPushService(apiClient),
	sharingService,
	tokenStorage,
};

registerRootComponent(() => <App services={services} />);
