/** Badge props for each result of `getParticipantStatus`. */
export const PARTICIPANT_BADGES = {
	choosing: { tone: "info", label: "Choosing" },
	paid: { tone: "success", icon: "checkmark", label: "Paid" },
	cancelled: { tone: "neutral", label: "Cancelled" },
	rejected: { tone: "danger", label: "Not accepted" },
	refunded: { tone: "neutral", label: "Refunded" },
};
