import { getOpeningStatus } from "../../src/utils/openingStatus";
import { buildRestaurant } from "../factories/restaurants";

// Already Tuesday in UTC.
const NOW = "2027-03-08T20:00:00-05:00";
const CLOSED = { isOpen: false, unavailableReason: "closed" };

test.each([
	["Open 24 hours", "success", {}],
	["Open until 9\u00A0pm", "success", { closesAt: "2027-03-09T02:00:00Z" }],
	["Not taking orders", "accent", { unavailableReason: "not_accepting" }],
	["Closed today", "danger", { isOpen: false, unavailableReason: "closed_today" }],
	["Orders paused", "accent", { unavailableReason: "paused" }],
	["Closing, no more orders", "accent", { unavailableReason: "closing_soon" }],
	["Opens at 10:30\u00A0pm", "danger", { ...CLOSED, opensAt: "2027-03-09T03:30:00Z" }],
	["Opens tomorrow at 7\u00A0am", "danger", { ...CLOSED, opensAt: "2027-03-09T12:00:00Z" }],
	["Opens Fri, Mar 12 at 7\u00A0am", "danger", { ...CLOSED, opensAt: "2027-03-12T12:00:00Z" }],
	["Closed", "danger", CLOSED],
])("getOpeningStatus returns %p in the %s color", (label, color, availability) => {
	const restaurant = buildRestaurant({ timeZone: "America/New_York", ...availability });

	expect(getOpeningStatus(restaurant, NOW)).toEqual({ label, color });
});
