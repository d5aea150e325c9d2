import { ACCOUNT_ROUTES } from "./account";
import { CHECKOUT_ROUTES } from "./checkout";
import { COMPANY_ROUTES } from "./company";
import { COMPANY_PEOPLE_ROUTES } from "./companyPeople";
import { COMPANY_PERK_ROUTES } from "./companyPerks";
import { ORDER_ROUTES } from "./orders";
import { PERK_ROUTES } from "./perks";
import { RESTAURANT_ROUTES } from "./restaurants";
import { REWARD_ROUTES } from "./rewards";
import { RUN_ROUTES } from "./runs";
import { TEAM_ROUTES } from "./teams";
import { WALLET_ROUTES } from "./wallet";

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {() => import("react").ComponentType} getComponent Loads the screen's module on first
 *   use, which keeps it out of the app's start-up time.
 * @property {string | object} [linking] The deep link's path, or React Navigation's path config.
 * @property {object} [options] Native-stack options.
 */

/** @type {RouteDefinition[]} The routes that open above the tabs. */
export const SIGNED_IN_ROUTES = [
	...ACCOUNT_ROUTES,
	...CHECKOUT_ROUTES,
	...COMPANY_ROUTES,
	...COMPANY_PEOPLE_ROUTES,
	...COMPANY_PERK_ROUTES,
	...ORDER_ROUTES,
	...PERK_ROUTES,
	...RESTAURANT_ROUTES,
	...REWARD_ROUTES,
	...RUN_ROUTES,
	...TEAM_ROUTES,
	...WALLET_ROUTES,
];
