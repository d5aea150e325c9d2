import { waitFor } from "@testing-library/react-native";

import {
	usePushPermissionQuery,
	useRequestPushPermissionMutation,
} from "../../src/hooks/usePushPermission";
import { usePushRegistration } from "../../src/hooks/usePushRegistration";
import { renderApiHook } from "../support/renderApiHook";

async function renderWithoutPermission() {
	const { api, result } = renderApiHook(() => {
		usePushRegistration();
		return {
			permission: usePushPermissionQuery().data,
			mutation: useRequestPushPermissionMutation(),
		};
	});
	await waitFor(() => expect(result.current.permission).toBe("undetermined"));
	return { api, requestPermission: result.current.mutation.mutateAsync };
}

test("registers no device before the permission is granted", async () => {
	const { api } = await renderWithoutPermission();

	expect(api.state.devices).toEqual([]);
});

test("registers the device once the user grants the permission", async () => {
	const { api, requestPermission } = await renderWithoutPermission();

	await requestPermission();

	await waitFor(() => expect(api.state.devices).toHaveLength(1));
});
