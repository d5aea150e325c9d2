import FeatureIntroduction from "../ui/FeatureIntroduction";

const STEPS = [
	{
		illustration: "bell",
		title: "Heading out? Start a run",
		subtitle: "Your team hears where you're going.",
	},
	{
		illustration: "credit-card",
		title: "Everyone pays for their own",
		subtitle: "Nobody splits a bill.",
	},
	{
		illustration: "shopping-bags",
		title: "One code collects it all",
		subtitle: "Bring it back and earn points.",
	},
];

/** Explains runs to a user who has no team. */
export default function TeamsIntroduction() {
	return (
		<FeatureIntroduction
			title={"One walks,\neveryone eats"}
			message="Team up with your colleagues."
			illustration="running-shoe"
			steps={STEPS}
		/>
	);
}
