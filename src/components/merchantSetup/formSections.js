import { getCuisine } from "../../constants/cuisines";
import { formatCount } from "../../utils/formatCount";
import { formatTimeZone } from "../../utils/timeZones";
import AddressFields from "./AddressFields";
import CapacityFields from "./CapacityFields";
import HoursFields from "./HoursFields";
import IdentityFields from "./IdentityFields";
import OrderingFields from "./OrderingFields";
import RewardFields from "./RewardFields";

/**
 * The parts of a restaurant's form, shared by the wizard and Settings. `Fields` edits `fieldNames`
 * through its `control` prop, and `getSummary` describes a restaurant's saved values.
 */
export const FORM_SECTIONS = {
	identity: {
		label: "Name and cuisines",
		icon: "storefront-outline",
		Fields: IdentityFields,
		fieldNames: ["name", "cuisines"],
		getSummary: ({ cuisines }) => cuisines.map((id) => getCuisine(id).label).join(", "),
	},
	address: {
		label: "Address",
		icon: "location-outline",
		Fields: AddressFields,
		fieldNames: ["address", "lat", "lng"],
		getSummary: ({ address }) => address,
	},
	hours: {
		label: "Opening hours",
		icon: "time-outline",
		Fields: HoursFields,
		fieldNames: ["hours", "timeZone"],
		getSummary({ hours, timeZone }) {
			const dayCount = new Set(hours.map(({ day }) => day)).size;
			return `${formatCount(dayCount, "day")} a week · ${formatTimeZone(timeZone)}`;
		},
	},
	ordering: {
		label: "Tax and pickup",
		icon: "bag-handle-outline",
		Fields: OrderingFields,
		fieldNames: ["taxRatePercent", "prepMinutesDefault", "pickupInstructions"],
		getSummary: ({ taxRatePercent, prepMinutesDefault }) =>
			`${taxRatePercent}% tax · Ready in ${prepMinutesDefault} min`,
	},
	rewards: {
		label: "Stamps and points",
		icon: "ribbon-outline",
		Fields: RewardFields,
		fieldNames: ["loyaltyEnabled", "stampsForReward", "rewardValueCents", "acceptsPoints"],
		getSummary: ({ loyaltyEnabled, stampsForReward, acceptsPoints }) =>
			[
				loyaltyEnabled ? `A reward for ${formatCount(stampsForReward, "stamp")}` : "No stamp card",
				acceptsPoints ? "Points accepted" : "No points",
			].join(" · "),
	},
	capacity: {
		label: "Orders per slot",
		icon: "speedometer-outline",
		Fields: CapacityFields,
		fieldNames: ["slotCapacity"],
		getSummary: ({ slotCapacity }) =>
			slotCapacity ? `Up to ${slotCapacity} every 15 minutes` : "No limit",
	},
};
