import { useEffect } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { playSuccessHaptic } from "../../utils/haptics";
import Confetti from "./Confetti";

/**
 * On mount, plays confetti over its parent, a haptic and a screen reader announcement.
 *
 * @param {{announcement?: string}} props
 */
export default function RewardCelebration({
	announcement = "Stamp card filled. You have a new reward.",
}) {
	useAnnouncement(announcement);
	useEffect(() => {
		playSuccessHaptic();
	}, []);

	return <Confetti />;
}
