import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

const STEPS = [
	{
		illustration: "incoming-envelope",
		title: "They get an e-mail",
		subtitle: "Nothing is sent until you confirm.",
	},
	{
		illustration: "handshake",
		title: "They accept in the app",
		subtitle: "They sign in with the same address.",
	},
	{
		illustration: "bento-box",
		title: "Their plan starts",
		subtitle: "It pays at checkout automatically.",
	},
];

export default function InvitationSteps() {
	return (
		<>
			<SectionHeader title="What happens next" />
			<ListCard>
				{STEPS.map(({ illustration, title, subtitle }) => (
					<ListRow
						key={title}
						leading={<Illustration name={illustration} />}
						title={title}
						subtitle={subtitle}
					/>
				))}
			</ListCard>
		</>
	);
}
