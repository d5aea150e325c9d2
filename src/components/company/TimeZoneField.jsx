import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { COMMON_TIME_ZONES } from "../../constants/timeZones";
import { useNow } from "../../hooks/useNow";
import { formatTime, MINUTE_MS } from "../../utils/time";
import { formatTimeZone, getDeviceTimeZone } from "../../utils/timeZones";
import BottomSheet from "../modals/BottomSheet";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";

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

	function selectTimeZone(selectedTimeZone) {
		onChange(selectedTimeZone);
		setIsSheetVisible(false);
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
			<BottomSheet
				isVisible={isSheetVisible}
				title="Office time zone"
				onClose={() => setIsSheetVisible(false)}
			>
				<TimeZoneOptions selectedTimeZone={timeZone} onSelect={selectTimeZone} />
			</BottomSheet>
		</>
	);
}

function TimeZoneOptions({ selectedTimeZone, onSelect }) {
	const now = useNow(MINUTE_MS);
	// Fixed at mount, so that a selection doesn't reorder the rows during the exit animation.
	const [timeZones] = useState(() => [
		...new Set([selectedTimeZone, getDeviceTimeZone(), ...COMMON_TIME_ZONES]),
	]);

	return (
		<View role="radiogroup" aria-label="Time zone">
			{timeZones.map((timeZone) => (
				<OptionRow
					key={timeZone}
					label={formatTimeZone(timeZone)}
					trailingLabel={formatTime(now, timeZone)}
					isSelected={timeZone === selectedTimeZone}
					onPress={() => onSelect(timeZone)}
				/>
			))}
		</View>
	);
}
