import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation } from "@tanstack/react-query";

import { requestAccountDeletion } from "../services/api/account";
import { useDeletionNoticeStore } from "../stores/useDeletionNoticeStore";
import { usePreferencesStore } from "../stores/usePreferencesStore";
import { useReadyAlertStore } from "../stores/useReadyAlertStore";
import { useRestaurantSelectionStore } from "../stores/useRestaurantSelectionStore";
import { useRunChecklistStore } from "../stores/useRunChecklistStore";
import { useSessionStore } from "../stores/useSessionStore";
import { useSetupProgressStore } from "../stores/useSetupProgressStore";
import { useServices } from "./useServices";

// These survive a sign-out. `useSessionLifecycle` clears the other stores.
const DEVICE_STORES = [
	usePreferencesStore,
	useReadyAlertStore,
	useRestaurantSelectionStore,
	useRunChecklistStore,
	useSetupProgressStore,
];

/** Success ends the session and clears the device. A failure changes nothing. */
export function useRequestAccountDeletionMutation() {
	const { apiClient, pushService } = useServices();
	const endSession = useSessionStore((state) => state.endSession);
	const showNotice = useDeletionNoticeStore((state) => state.showNotice);
	return useMutation({
		mutationFn: () => requestAccountDeletion(apiClient),
		async onSuccess() {
			showNotice();
			endSession();
			DEVICE_STORES.forEach((store) => store.setState(store.getInitialState()));
			// The API call in `unregister` gets a 401, since the server has already removed the device.
			await Promise.allSettled([AsyncStorage.clear(), pushService.unregister()]);
		},
	});
}
