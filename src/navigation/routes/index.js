import { ACCOUNT_ROUTES } from "./account";
import { CHECKOUT_ROUTES } from "./checkout";
import { COMPANY_ROUTES } from "./company";
import { COMPANY_PEOPLE_ROUTES } from "./companyPeople";
import { COMPANY_PERK_ROUTES } from "./companyPerks";
import { MENU_EDITOR_ROUTES } from "./menuEditor";
import { MENU_IMPORT_ROUTES } from "./menuImport";
import { MERCHANT_QUEUE_ROUTES } from "./merchantQueue";
import { MERCHANT_SETUP_ROUTES } from "./merchantSetup";
import { MERCHANT_STAFF_ROUTES } from "./merchantStaff";
import { ORDER_HISTORY_ROUTES } from "./orderHistory";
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
	...MENU_EDITOR_ROUTES,
	...MENU_IMPORT_ROUTES,
	...MERCHANT_QUEUE_ROUTES,
	...MERCHANT_SETUP_ROUTES,
	...MERCHANT_STAFF_ROUTES,
	...ORDER_HISTORY_ROUTES,
	...ORDER_ROUTES,
	...PERK_ROUTES,
	...RESTAURANT_ROUTES,
	...REWARD_ROUTES,
	...RUN_ROUTES,
	...TEAM_ROUTES,
	...WALLET_ROUTES,
];
