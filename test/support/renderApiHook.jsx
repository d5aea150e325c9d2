import "./asyncEnvironment";

import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { ServicesContext } from "../../src/hooks/useServices";
import { createQueryClient } from "../../src/services/queryClient";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { SESSION_TOKEN } from "../factories/account";
import { createInMemoryApi } from "./api/createInMemoryApi";
import { createTestServices } from "./createTestServices";

/** Renders `useHook` on the test services and the in-memory API, without navigation or screens. */
export function renderApiHook(useHook, { state, isSignedIn = true } = {}) {
	const api = createInMemoryApi(state);
	const storedToken = isSignedIn ? SESSION_TOKEN : null;
	const services = createTestServices({ api, storedToken, pushPermission: "undetermined" });
	const queryClient = createQueryClient();
	useSessionStore.getState().restoreSession(storedToken);

	const { result } = renderHook(useHook, {
		wrapper: ({ children }) => (
			<ServicesContext value={services}>
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			</ServicesContext>
		),
	});
	return { api, result, services };
}
