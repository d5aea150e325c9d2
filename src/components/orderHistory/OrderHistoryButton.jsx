import { useNavigation } from "@react-navigation/native";

import Button from "../ui/Button";

/** Opens the order history. Other props go to Button. */
export default function OrderHistoryButton(buttonProps) {
	const navigation = useNavigation();

	return (
		<Button
			label="Order history"
			icon="time-outline"
			variant="text"
			size="small"
			onPress={() => navigation.navigate("OrderHistory")}
			{...buttonProps}
		/>
	);
}
