import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** Renders nothing if run has no dropOffNote. */
export default function DropOffCard({ run }) {
	if (!run.dropOffNote) {
		return null;
	}
	return (
		<ListCard>
			<ListRow accessible icon="location-outline" title="Drop-off" subtitle={run.dropOffNote} />
		</ListCard>
	);
}
