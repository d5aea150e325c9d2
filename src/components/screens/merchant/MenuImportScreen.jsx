import { useImportMenuMutation, useMenuFile } from "../../../hooks/useMenuImport";
import { describeMergeCounts } from "../../../utils/menuImport";
import ImportIntroduction from "../../menuImport/ImportIntroduction";
import ImportPreview from "../../menuImport/ImportPreview";
import Button from "../../ui/Button";
import EmptyStateView from "../../ui/EmptyStateView";
import Screen from "../../ui/Screen";

export default function MenuImportScreen({ navigation, route }) {
	const { restaurantId } = route.params;
	const menuFile = useMenuFile(restaurantId);
	const importMutation = useImportMenuMutation(restaurantId);

	if (importMutation.isSuccess) {
		return (
			<Screen
				title="Import a menu"
				footer={<Button label="Done" onPress={() => navigation.goBack()} />}
			>
				<EmptyStateView
					illustration="party-popper"
					title="Your menu is in"
					message={`${describeMergeCounts(importMutation.data)}. Open any dish to add a photo, allergens or options.`}
				/>
			</Screen>
		);
	}
	if (menuFile.preview) {
		return <ImportPreview menuFile={menuFile} importMutation={importMutation} />;
	}
	return <ImportIntroduction menuFile={menuFile} />;
}
