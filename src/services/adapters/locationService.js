import * as Location from "expo-location";

import { DeviceError } from "./DeviceError";

const POSITION_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} LocationService
 * @property {() => Promise<{lat: number, lng: number}>} getCurrentPosition Requests the permission
 *   if necessary. Throws a `DeviceError` with `location_refused` or `location_unavailable`.
 */

/** @type {LocationService} */
export const locationService = {
	async getCurrentPosition() {
		const { granted, status } = await getOrRequestPermission();
		if (!granted) {
			throw new DeviceError("location_refused", `location permission status is ${status}`);
		}
		try {
			const { coords } = await getPositionWithTimeout();
			return { lat: coords.latitude, lng: coords.longitude };
		} catch (error) {
			throw new DeviceError("location_unavailable", `no position: ${error.message}`);
		}
	},
};

// On Android, a request can pause the activity, and the focus event on resume refetches the position.
async function getOrRequestPermission() {
	const permission = await Location.getForegroundPermissionsAsync();
	return permission.granted ? permission : Location.requestForegroundPermissionsAsync();
}

// expo-location has no timeout option, and can wait indefinitely indoors.
function getPositionWithTimeout() {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new Error(`timed out after ${POSITION_TIMEOUT_MS} ms`)),
			POSITION_TIMEOUT_MS,
		);
		Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
			.then(resolve, reject)
			.finally(() => clearTimeout(timer));
	});
}
