import { formatPersonCount } from "./formatCount";
import { formatList } from "./formatList";

/** @import * as Schema from "../services/api/schema" */

const MEMBERSHIP_LABELS = { member: "Member", invited: "Invited" };

/**
 * Returns the addresses of the active people who are neither members nor invited.
 * @param {Schema.RosterPerson[]} people
 */
export function listDefaultEmails(people) {
	return people.filter((person) => getExclusionLabel(person) === null).map(({ email }) => email);
}

/**
 * Returns why `person` is not selected by default, or null.
 * @param {Schema.RosterPerson} person
 */
export function getExclusionLabel({ membership, inactiveStatus }) {
	if (membership) {
		return MEMBERSHIP_LABELS[membership];
	}
	return inactiveStatus ? inactiveStatus[0].toUpperCase() + inactiveStatus.slice(1) : null;
}

/**
 * Summarizes who is not selected by default. Returns null if everyone is.
 * @param {Schema.RosterPerson[]} people
 */
export function describeExclusions(people) {
	const existingCount = people.filter(({ membership }) => membership).length;
	const inactiveCount = people.filter(
		({ membership, inactiveStatus }) => !membership && inactiveStatus,
	).length;
	const reasons = [
		inactiveCount > 0 && `${formatPersonCount(inactiveCount)} no longer active`,
		existingCount > 0 && `${formatPersonCount(existingCount)} already invited or joined`,
	].filter(Boolean);
	if (reasons.length === 0) {
		return null;
	}
	const summary = `We unticked ${formatList(reasons)}.`;
	return people.some(({ membership }) => membership === "invited")
		? `${summary} Tick an invited person to change their plan.`
		: summary;
}

/** @param {Schema.RosterRowError} rowError */
export function describeRosterRowError({ code, value }) {
	switch (code) {
		case "missing_email":
			return "No e-mail address";
		case "duplicate_email":
			return `${value} is already on an earlier row`;
		default:
			return `“${value}” isn't an e-mail address`;
	}
}
