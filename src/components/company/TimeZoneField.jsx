import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";

import { formatTimeZone } from "../../utils/timeZones";
import TimeZoneSheet from "../modals/TimeZoneSheet";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Edits the `timeZone` field of a company form.
 *
 * @param {{control: import("react-hook-form").Control, isLocked: boolean}} props
 */
export default function TimeZoneField({ control, isLocked }) {
	const {
		field: { value: timeZone, onChange },
	} = useController({ control, name: "timeZone" });
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	function openSheet() {
		Keyboard.dismiss();
		setIsSheetVisible(true);
	}

	return (
		<>
			<ListCard>
				<ListRow
					icon={isLocked ? "lock-closed-outline" : "globe-outline"}
					title={formatTimeZone(timeZone)}
					subtitle={
						isLocked
							? "Your statements follow this time zone, so it can't change any more."
							: "Credit resets at midnight here. You can change it until the first order."
					}
					onPress={isLocked ? undefined : openSheet}
				/>
			</ListCard>
			<TimeZoneSheet
				isVisible={isSheetVisible}
				title="Office time zone"
				value={timeZone}
				onChange={onChange}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}
