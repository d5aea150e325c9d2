import { useNavigation } from "@react-navigation/native";

import ListRow from "../ui/ListRow";

export default function SwitchToOrderingRow() {
	const navigation = useNavigation();

	return (
		<ListRow
			icon="swap-horizontal"
			title="Switch to ordering"
			subtitle="Order food, or sign out"
			onPress={() => navigation.navigate("CustomerTabs")}
		/>
	);
}
