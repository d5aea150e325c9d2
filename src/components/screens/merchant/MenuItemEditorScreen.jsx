import { useState } from "react";

import { useMenuQuery } from "../../../hooks/useRestaurants";
import MenuItemForm from "../../menuEditor/MenuItemForm";
import FormSkeleton from "../../ui/FormSkeleton";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

/** Edits `route.params.menuItemId` or, without it, adds items, starting in `route.params.category`. */
export default function MenuItemEditorScreen({ route }) {
	const { restaurantId, menuItemId, category } = route.params;
	const menuQuery = useMenuQuery(restaurantId);
	// A new key remounts the form, which resets its fields, its photo and its scroll offset.
	const [form, setForm] = useState({ key: 0, category });
	const title = menuItemId ? "Edit dish" : "New dish";

	if (!menuQuery.data) {
		return (
			<Screen title={title}>
				<QueryBoundary query={menuQuery} skeleton={<FormSkeleton />} />
			</Screen>
		);
	}
	return (
		<MenuItemForm
			key={form.key}
			title={title}
			restaurantId={restaurantId}
			menuItems={menuQuery.data}
			menuItemId={menuItemId}
			defaultCategory={form.category}
			onAddAnother={(lastCategory) => setForm({ key: form.key + 1, category: lastCategory })}
		/>
	);
}
