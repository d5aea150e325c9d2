import { Fragment, useState } from "react";
import { View } from "react-native";

import { STOCK_STATUSES } from "../../constants/stockStatuses";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useStockMutation } from "../../hooks/useMenuEditor";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { getStockStatus } from "../../utils/menuStock";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Divider from "../ui/Divider";
import OfflineBanner from "../ui/OfflineBanner";
import OptionRow from "../ui/OptionRow";
import OptionStockControl from "./OptionStockControl";

/**
 * Changes the stock of an item, which closes the sheet, or of its options.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {() => void} props.onHidden The sheet opens on mount. Unmount it from here.
 */
export default function StockSheet({ menuItem, onHidden }) {
	const isOffline = useIsOffline();
	const [isVisible, setIsVisible] = useState(true);
	// The mutation's own `error` covers only the last of several overlapping changes.
	const [error, setError] = useState(null);
	const stockMutation = useStockMutation(menuItem.restaurantId, { onError: setError });

	function changeItemStock(status) {
		stockMutation.mutate({ menuItemId: menuItem.id, status });
		setIsVisible(false);
	}

	function changeOptionStock(optionId, status) {
		setError(null);
		stockMutation.mutate({ menuItemId: menuItem.id, optionId, status });
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title={menuItem.name}
			onClose={() => setIsVisible(false)}
			onHidden={onHidden}
			footer={error && <Banner tone="danger" message={getErrorMessage(error)} />}
		>
			<OfflineBanner message="You're offline. Reconnect to change stock." />
			<View role="radiogroup">
				{Object.entries(STOCK_STATUSES).map(([status, { label, description }]) => (
					<OptionRow
						key={status}
						label={label}
						description={description}
						isSelected={status === getStockStatus(menuItem)}
						disabled={isOffline}
						onPress={() => changeItemStock(status)}
					/>
				))}
			</View>
			{menuItem.modifierGroups.map((group) => (
				<Fragment key={group.options[0].id}>
					<Divider />
					<AppText role="heading" variant="overline" color="textSecondary">
						{group.name}
					</AppText>
					{group.options.map((option) => (
						<OptionStockControl
							key={option.id}
							option={option}
							disabled={isOffline}
							onChange={(status) => changeOptionStock(option.id, status)}
						/>
					))}
				</Fragment>
			))}
		</BottomSheet>
	);
}
