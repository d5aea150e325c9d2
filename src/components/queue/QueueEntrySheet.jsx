import DelayOrderSheet from "./DelayOrderSheet";
import RejectOrderSheet from "./RejectOrderSheet";

const SHEETS_BY_ACTION = { reject: RejectOrderSheet, delay: DelayOrderSheet };

/**
 * The sheet that an entry's button has opened. Other props go to that sheet.
 *
 * @param {object} props
 * @param {{action: "reject" | "delay", target: object, isVisible: boolean} | null} props.sheet
 */
export default function QueueEntrySheet({ sheet, ...sheetProps }) {
	if (!sheet) {
		return null;
	}
	const { action, target, isVisible } = sheet;
	const Sheet = SHEETS_BY_ACTION[action];

	return <Sheet key={target.id} target={target} isVisible={isVisible} {...sheetProps} />;
}
