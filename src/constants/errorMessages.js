export const FALLBACK_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** The user's text for each `ApiError` and `DeviceError` code. */
export const ERROR_MESSAGES = {
	// Any request
	network_unreachable: "We can't reach Swingby. Check your connection and try again.",
	timeout: "This is taking longer than it should. Please try again.",
	database_unavailable: "Swingby is busy right now. Try again in a moment.",
	server_overloaded: "Swingby is busy right now. Try again in a moment.",
	rate_limited: "Too many tries. Wait a few minutes and try again.",
	payload_too_large: "That's too large to send.",
	validation_failed: "Some of those details don't look right. Check them and try again.",
	concurrent_update: "That was changed at the same moment. Please try again.",
	not_found: "We couldn't find that. It may have been removed.",

	// Sign-in
	invalid_code: "Code invalid",
	unauthenticated: "You've been signed out. Sign in again to continue.",
	mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
	email_rejected: "We can't send e-mail to that address. Check it and try again.",
	account_deletion_pending:
		"This account is being deleted. We'll e-mail you when it's done, and then you can sign up again.",

	// Account
	role_conflict:
		"One account can't run both a restaurant and a company. Use another e-mail address.",
	push_unavailable: "We can't send notifications right now.",

	// Location
	location_refused: "Swingby can't use your location. Type your address instead.",
	location_unavailable: "We couldn't find where you are. Try again, or type your address.",

	// Payments
	card_declined: "Your card was declined. Choose another card.",
	invalid_card: "That card wasn't accepted. Check the details or use another card.",
	payment_unavailable: "We can't reach the payment service. Try again in a moment.",
	payment_method_required: "Choose a card to pay with.",
	payment_superseded: "That payment didn't finish. Try again; you won't be charged twice.",
	card_already_saved: "That card is already saved.",
	wallet_full: "Your wallet is full. Delete a card to add another.",

	// Orders
	restaurant_unavailable: "This place isn't taking orders right now",
	item_unavailable: "Something in your cart is no longer available.",
	slot_unavailable: "That pickup time is no longer available. Choose another.",
	total_changed: "The total has changed. Check it before you pay.",
	invalid_order_transition: "This order has already moved on.",
	receipt_unavailable: "There's no receipt for this order, because you haven't been charged.",
	order_too_large: "This order is too large. Remove some items and try again.",

	// Teams, runs and points
	invalid_invite_code: "No team has that code. Check it, or ask for a new one.",
	run_closed: "This run has closed, so your order can't join it.",
	run_full: "This run is full. You can still order on your own.",
	run_restaurant_mismatch: "This run is going to a different place.",
	already_ordered: "You already have an order in this run. Cancel it to order something else.",
	cutoff_too_late: "They close too soon for that cutoff. Choose an earlier one.",
	runner_required: "Only the runner can do that.",
	gift_not_allowed: "You can give points once your order has been collected.",
	gift_already_given: "You've already given points for this run.",
	insufficient_points: "You don't have enough points for that.",
	points_not_accepted: "This place doesn't take points.",

	// Companies
	already_in_company: "You already belong to a company. Leave it first, from Perks.",
	company_not_approved: "You can invite people once we've approved your company.",
	last_admin: "A company needs an admin. Make someone else an admin first.",
	time_zone_locked: "The time zone can't change once your company has paid for an order.",
	meal_plan_in_use: "This plan has paid for an order, so it can't be deleted. Pause it instead.",
	date_in_past: "Choose today or a later date.",
	report_too_large: "That's too many orders for one file. Choose fewer days, or export by person.",

	// Imported files
	unreadable_file: "We can't read that file. Save it as CSV or Excel (.xlsx) and try again.",
	malformed_csv:
		"A quotation mark in that file is never closed. Save it again from your spreadsheet.",
	empty_file: "That file is empty.",
	too_many_rows: "That file has more than 20,000 rows. Split it and import each part.",
	no_email_column: "We couldn't find any e-mail addresses in that file.",
	ambiguous_email_column: "That file has several e-mail columns. Name the right one “Work email”.",

	// Restaurant staff
	already_staff: "That person is already on your staff.",
	last_owner: "A restaurant needs an owner. Invite another owner first.",
	capture_failed:
		"The customer's payment didn't go through, so the order was rejected. Don't make it.",
	owner_required: "Only the owner can do that.",
	restaurant_not_draft: "This restaurant has already been submitted, so it can't be deleted.",
	menu_full: "Your menu is full. Remove a dish to add another.",
	invalid_image: "That file isn't a photo we can use. Choose another.",
};

const NOT_FOUND_MESSAGES_BY_RESOURCE = {
	member: "Someone you chose has left the company. Choose again from People.",
	team: "You're no longer in this team.",
};

/** Replaces the text in `ERROR_MESSAGES`. Each returns undefined if `ApiError.details` lacks its key. */
export const DETAILED_ERROR_MESSAGES = {
	not_found: ({ resource }) => NOT_FOUND_MESSAGES_BY_RESOURCE[resource],
	malformed_csv: ({ rowNumber }) =>
		rowNumber &&
		`Row ${rowNumber} has a quotation mark that's never closed, or is too long. Save the file again from your spreadsheet.`,
	ambiguous_email_column: ({ columns }) =>
		columns &&
		`That file has several e-mail columns: “${columns.join("”, “")}”. Name only the right one “Work email”.`,
};

export const FILE_TOO_LARGE_MESSAGE =
	"That file is too large. The limit is 10 MB, or 100 MB of data inside a workbook.";
