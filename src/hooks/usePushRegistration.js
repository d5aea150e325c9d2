import { useEffect } from "react";

import { useNetworkStore } from "../stores/useNetworkStore";
import { usePushPermissionQuery } from "./usePushPermission";
import { useServices } from "./useServices";

/** Posts the device token once the permission is granted, and again when the token rotates. */
export function usePushRegistration() {
	const { pushService } = useServices();
	const { data: permission, dataUpdatedAt } = usePushPermissionQuery();
	const setIsPushRegistered = useNetworkStore((state) => state.setIsPushRegistered);

	// `dataUpdatedAt` changes on each reconnect and return to the foreground, which retries a failure.
	useEffect(() => {
		if (permission !== "granted") {
			setIsPushRegistered(false);
			return undefined;
		}

		let lastToken;

		async function registerToken(rotatedToken) {
			try {
				const token = rotatedToken ?? (await pushService.getDeviceToken());
				// getDeviceToken also fires onTokenChange, with the same token.
				if (token !== lastToken) {
					lastToken = token;
					await pushService.register(token);
					setIsPushRegistered(true);
				}
			} catch {
				// Orders are polled instead.
				setIsPushRegistered(false);
			}
		}

		registerToken();
		return pushService.onTokenChange(registerToken);
	}, [dataUpdatedAt, permission, pushService, setIsPushRegistered]);
}
