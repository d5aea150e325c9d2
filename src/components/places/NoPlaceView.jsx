import EmptyStateView from "../ui/EmptyStateView";

/** @param {{onAddAddress: () => void}} props */
export default function NoPlaceView({ onAddAddress }) {
	return (
		<EmptyStateView
			illustration="round-pushpin"
			title="Where do you pick up?"
			message="Add your home or work to see the places nearby."
			actionLabel="Add an address"
			onAction={onAddAddress}
		/>
	);
}
