import { useCartStore } from "../../stores/useCartStore";
import { formatUnavailableLines } from "../../utils/reorder";
import Banner from "../ui/Banner";

/** Names the lines that a reorder omitted from the cart. Renders nothing if there are none. */
export default function UnavailableLinesBanner() {
	const { unavailableLines, dismissUnavailableLines } = useCartStore();

	if (unavailableLines.length === 0) {
		return null;
	}
	return (
		<Banner
			tone="danger"
			message={`Left out this time:\n${formatUnavailableLines(unavailableLines)}`}
			actionLabel="Got it"
			onAction={dismissUnavailableLines}
		/>
	);
}
