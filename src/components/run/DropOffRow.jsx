import ListRow from "../ui/ListRow";

/** @param {{note: string}} props */
export default function DropOffRow({ note }) {
	return <ListRow accessible icon="location-outline" title="Drop-off" subtitle={note} />;
}
