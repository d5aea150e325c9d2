import FeatureIntroduction from "../ui/FeatureIntroduction";

const STEPS = [
	{
		illustration: "bell",
		title: "Heading out? Start a run",
		subtitle: "Your team hears where you're going and how long they have to join.",
	},
	{
		illustration: "credit-card",
		title: "Everyone pays for their own",
		subtitle: "They order in the app, so nobody owes anybody.",
	},
	{
		illustration: "shopping-bags",
		title: "One code collects it all",
		subtitle: "Bring back the bags and earn points towards free food.",
	},
];

/** Explains runs to a user who has no team. */
export default function TeamsIntroduction() {
	return (
		<FeatureIntroduction
			title="One walks, everyone eats"
			message="Team up with the people you work with."
			illustration="running-shoe"
			steps={STEPS}
		/>
	);
}
