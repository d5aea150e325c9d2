import { useSignInMutation, useSignOutMutation } from "../../src/hooks/useAuth";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { SESSION_TOKEN } from "../factories/account";
import { renderApiHook } from "../support/renderApiHook";

test("sign-in stores the token and starts the session", async () => {
	const { result, services } = renderApiHook(useSignInMutation, { isSignedIn: false });

	await result.current.mutateAsync({ email: "sam@example.com", code: "004217" });

	expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN);
	expect(useSessionStore.getState().token).toBe(SESSION_TOKEN);
});

test("sign-out unregisters the device", async () => {
	const { api, result } = renderApiHook(useSignOutMutation);

	await result.current.mutateAsync();

	expect(api.getRequests("DELETE /devices")).toHaveLength(1);
});

test("sign-out ends the server's session when unregistering fails", async () => {
	const { api, result } = renderApiHook(useSignOutMutation);
	api.failRoute("DELETE /devices");

	await expect(result.current.mutateAsync()).rejects.toThrow();

	expect(api.getRequests("POST /auth/sign-out")).toHaveLength(1);
});

test("sign-out ends the session on the device when the server is unreachable", async () => {
	const { api, result } = renderApiHook(useSignOutMutation);
	api.disconnectRoute("POST /auth/sign-out");

	await expect(result.current.mutateAsync()).rejects.toThrow();

	expect(useSessionStore.getState().token).toBeNull();
});
