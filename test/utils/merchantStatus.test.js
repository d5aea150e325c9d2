import { formatPauseMessage, getMerchantStatus } from "../../src/utils/merchantStatus";
import { buildRestaurant } from "../factories/restaurants";

test.each([
	["Taking orders", {}],
	["Orders paused", { unavailableReason: "paused" }],
	["Orders off", { unavailableReason: "not_accepting" }],
	["Closed today", { isOpen: false, unavailableReason: "closed_today" }],
	["Not set up yet", { status: "draft", unavailableReason: "not_listed" }],
	["Closing", { unavailableReason: "closing_soon" }],
	["Closed", { isOpen: false, unavailableReason: "closed" }],
	["Being reviewed", { status: "pending", isOpen: false, unavailableReason: "not_listed" }],
	["Suspended", { status: "suspended", unavailableReason: "not_listed" }],
])("getMerchantStatus returns %p for %j", (expected, overrides) => {
	expect(getMerchantStatus(buildRestaurant(overrides)).label).toBe(expected);
});

test.each([
	["2027-03-05T20:45:00Z", "12:45\u00A0pm"],
	["2027-03-06T08:00:00Z", "midnight"],
])(
	"formatPauseMessage gives the end %s as %p in the restaurant's time zone",
	(pausedUntil, expected) => {
		expect(formatPauseMessage(buildRestaurant({ pausedUntil }))).toBe(`Paused until ${expected}`);
	},
);
