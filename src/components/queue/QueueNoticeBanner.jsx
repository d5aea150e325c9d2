import Banner from "../ui/Banner";

/** @param {{notices: ReturnType<typeof import("../../hooks/useQueueNotices").useQueueNotices>}} props */
export default function QueueNoticeBanner({ notices: { noticeMessage, dismissNotice } }) {
	if (!noticeMessage) {
		return null;
	}
	return (
		<Banner tone="danger" message={noticeMessage} actionLabel="Got it" onAction={dismissNotice} />
	);
}
