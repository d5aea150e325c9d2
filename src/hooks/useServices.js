import { createContext, useContext } from "react";

/**
 * Everything that leaves the JavaScript runtime. An entry point passes it to `<App>`.
 * @typedef {object} Services
 * @property {import("../services/adapters/alarmService").AlarmService} alarmService
 * @property {import("../services/api/client").ApiClient} apiClient
 * @property {import("../services/adapters/cardVault").CardVault} cardVault
 * @property {import("react").ComponentType<import("../components/native/CodeScanner").CodeScannerProps>} CodeScanner
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {import("react").ComponentType<import("../components/native/DatePicker").DatePickerProps>} DatePicker
 * @property {import("../services/adapters/fileService").FileService} fileService
 * @property {import("../services/adapters/keepAwakeService").KeepAwakeService} keepAwakeService
 * @property {import("../services/adapters/locationService").LocationService} locationService
 * @property {import("react").ComponentType<import("../components/native/MapView").MapViewProps>} MapView
 * @property {import("../services/adapters/photoService").PhotoService} photoService
 * @property {import("../services/adapters/pushService").PushService} pushService
 * @property {import("../services/adapters/sharingService").SharingService} sharingService
 * @property {import("react").ComponentType<import("../components/native/TimePicker").TimePickerProps>} TimePicker
 * @property {import("../services/adapters/tokenStorage").TokenStorage} tokenStorage
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
	return useContext(ServicesContext);
}
