import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { selectRestaurant } from "../../stores/useRestaurantSelectionStore";
import { setSetupProgress } from "../../stores/useSetupProgressStore";
import { playSuccessHaptic } from "../../utils/haptics";
import Confetti from "../rewards/Confetti";
import Button from "../ui/Button";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import SetupStatusCard from "./SetupStatusCard";

const TIPS = [
	{
		illustration: "bell",
		title: "Keep Orders open",
		subtitle: "It rings until you answer an order",
	},
	{
		illustration: "clipboard",
		title: "Run out of something?",
		subtitle: "Mark it sold out in Menu",
	},
	{
		illustration: "handshake",
		title: "Bring in your staff",
		subtitle: "Invite them from Settings",
	},
];

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function SubmittedView({ restaurant }) {
	const { id, name, status } = restaurant;
	const navigation = useNavigation();
	const isLive = status === "approved";

	useEffect(() => {
		playSuccessHaptic();
		setSetupProgress(null);
	}, []);

	function openQueue() {
		selectRestaurant(id);
		navigation.reset({ routes: [{ name: "MerchantTabs" }] });
	}

	return (
		<Screen headerVariant="none" footer={<Button label="Go to your orders" onPress={openQueue} />}>
			{isLive ? (
				<SetupStatusCard
					restaurant={restaurant}
					title={`${name} is live`}
					message="Customers nearby can find you now, and order whenever you're open."
				>
					<Confetti />
				</SetupStatusCard>
			) : (
				<SetupStatusCard
					restaurant={restaurant}
					title={`${name} is being reviewed`}
					message="Customers can order as soon as it's approved. Until then, you can work on your menu."
				/>
			)}
			<SectionHeader title="For your first day" />
			<ListCard>
				{TIPS.map(({ illustration, ...texts }) => (
					<ListRow key={illustration} leading={<Illustration name={illustration} />} {...texts} />
				))}
			</ListCard>
		</Screen>
	);
}
