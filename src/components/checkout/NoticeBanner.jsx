import { NOTICE_ACTION_LABELS } from "../../utils/checkoutNotices";
import Banner from "../ui/Banner";

/**
 * Renders nothing without a notice.
 *
 * @param {object} props
 * @param {import("../../utils/checkoutNotices").CheckoutNotice | null} props.notice
 * @param {Record<string, () => void>} [props.actionHandlers] Keyed by the notice's action.
 */
export default function NoticeBanner({ notice, actionHandlers }) {
	if (!notice) {
		return null;
	}
	return (
		<Banner
			tone="danger"
			message={notice.message}
			actionLabel={NOTICE_ACTION_LABELS[notice.action]}
			onAction={actionHandlers?.[notice.action]}
		/>
	);
}
