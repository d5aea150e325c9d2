import { buildAccount, SESSION_TOKEN } from "../../../factories/account";

export const createState = () => ({ account: buildAccount() });

export const routes = {
	"POST /auth/code": () => undefined,
	"POST /auth/verify": ({ state }) => ({ token: SESSION_TOKEN, user: state.account }),
	"POST /auth/sign-out": () => undefined,
	"GET /account": ({ state }) => state.account,
	"PATCH /account": ({ state: { account }, body }) =>
		Object.assign(account, body, {
			notificationSettings: { ...account.notificationSettings, ...body.notificationSettings },
		}),
	"POST /account/deletion": () => undefined,
};
