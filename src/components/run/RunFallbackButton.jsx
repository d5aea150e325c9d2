import { useNavigation } from "@react-navigation/native";

import { useRunCartLines } from "../../hooks/useRunCartLines";
import { useCartStore } from "../../stores/useCartStore";
import Button from "../ui/Button";

/**
 * The next step for a user who gets no food from a closed run.
 *
 * @param {{run: import("../../services/api/schema").RunResponse}} props
 */
export default function RunFallbackButton({ run }) {
	const navigation = useNavigation();
	const hasUnpaidCart = useRunCartLines(run.id).length > 0;

	function openMenuWithoutRun() {
		const cart = useCartStore.getState();
		if (cart.run?.id === run.id) {
			cart.detachRun();
		}
		navigation.navigate("Restaurant", { restaurantId: run.restaurantId });
	}

	return run.isRunner && !hasUnpaidCart ? (
		<Button
			icon="walk"
			label="Start another run"
			onPress={() => navigation.replace("StartRun", { teamId: run.teamId })}
		/>
	) : (
		<Button label="Order on my own" onPress={openMenuWithoutRun} />
	);
}
