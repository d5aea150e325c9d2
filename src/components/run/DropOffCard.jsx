import ListCard from "../ui/ListCard";
import DropOffRow from "./DropOffRow";

/** Renders nothing if run has no dropOffNote. */
export default function DropOffCard({ run }) {
	if (!run.dropOffNote) {
		return null;
	}
	return (
		<ListCard>
			<DropOffRow note={run.dropOffNote} />
		</ListCard>
	);
}
