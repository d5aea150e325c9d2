import { useState } from "react";
import { View } from "react-native";

import { useExportSpendMutation } from "../../hooks/useCompanySpend";
import { formatRange } from "../../utils/dateRanges";
import { getErrorMessage } from "../../utils/getErrorMessage";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OptionRow from "../ui/OptionRow";

const GROUPINGS = [
	{
		value: "order",
		label: "By order",
		description: "Every charge, with its date, person and place",
	},
	{ value: "person", label: "By person", description: "A total for each name and e-mail" },
	{ value: "restaurant", label: "By restaurant", description: "A total for each place" },
	{
		value: "plan",
		label: "By plan",
		description: "A total for each plan, and for one-off credits",
	},
];

/**
 * @param {object} props
 * @param {string} props.companyId
 * @param {import("../../utils/dateRanges").DateRange} props.range
 */
export default function ExportSpendAction({ companyId, range }) {
	const exportMutation = useExportSpendMutation(companyId, range);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const [groupBy, setGroupBy] = useState("order");

	function closeSheet() {
		setIsSheetVisible(false);
	}

	const footer = (
		<>
			{exportMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(exportMutation.error)} />
			)}
			<Button
				icon="share-outline"
				label="Share CSV file"
				requiresConnection
				isLoading={exportMutation.isPending}
				// iOS presents the share sheet from this modal, which must stay open until then.
				onPress={() => exportMutation.mutate(groupBy, { onSuccess: closeSheet })}
			/>
		</>
	);

	return (
		<View>
			<Button
				variant="text"
				size="small"
				icon="download-outline"
				label="Export"
				requiresConnection
				onPress={() => setIsSheetVisible(true)}
			/>
			<BottomSheet
				isVisible={isSheetVisible}
				title="Export spend"
				onClose={closeSheet}
				onHidden={exportMutation.reset}
				footer={footer}
			>
				<View>
					<AppText variant="bodyStrong">{formatRange(range)}</AppText>
					<AppText variant="caption" color="textSecondary">
						A statement that opens in any spreadsheet.
					</AppText>
				</View>
				<View role="radiogroup" aria-label="Rows of the file">
					{GROUPINGS.map(({ value, label, description }) => (
						<OptionRow
							key={value}
							label={label}
							description={description}
							isSelected={value === groupBy}
							onPress={() => setGroupBy(value)}
						/>
					))}
				</View>
			</BottomSheet>
		</View>
	);
}
