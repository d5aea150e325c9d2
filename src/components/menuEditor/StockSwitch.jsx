import { StyleSheet } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useStockMutation } from "../../hooks/useMenuEditor";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "../ui/AppPressable";
import SwitchIndicator from "../ui/SwitchIndicator";

/** Marks `menuItem` sold out for today, or restocks it. */
export default function StockSwitch({ menuItem }) {
	const { id: menuItemId, restaurantId, name, available } = menuItem;
	const isOffline = useIsOffline();
	const stockMutation = useStockMutation(restaurantId);

	function toggleStock() {
		playSelectionHaptic();
		stockMutation.mutate({ menuItemId, status: available ? "sold_out_today" : "available" });
	}

	return (
		<AppPressable
			role="switch"
			aria-label={`${name} in stock`}
			aria-checked={available}
			disabled={isOffline}
			onPress={toggleStock}
			style={styles.touchTarget}
		>
			<SwitchIndicator value={available} disabled={isOffline} />
		</AppPressable>
	);
}

const styles = StyleSheet.create({
	touchTarget: { justifyContent: "center" },
});
