import { useEffect } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { playSuccessHaptic } from "../../utils/haptics";
import Confetti from "./Confetti";

/** On mount, plays confetti over its parent, a haptic and a screen reader announcement. */
export default function RewardCelebration() {
	useAnnouncement("Stamp card filled. You have a new reward.");
	useEffect(() => {
		playSuccessHaptic();
	}, []);

	return <Confetti />;
}
