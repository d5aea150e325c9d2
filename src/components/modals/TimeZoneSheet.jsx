import { useState } from "react";
import { View } from "react-native";

import { COMMON_TIME_ZONES } from "../../constants/timeZones";
import { useNow } from "../../hooks/useNow";
import { formatTime, MINUTE_MS } from "../../utils/time";
import { formatTimeZone, getDeviceTimeZone } from "../../utils/timeZones";
import OptionRow from "../ui/OptionRow";
import BottomSheet from "./BottomSheet";

/**
 * Lists time zones with their current time, and closes on a selection. Other props go to BottomSheet.
 *
 * @param {object} props
 * @param {string} props.value An IANA name.
 * @param {(timeZone: string) => void} props.onChange
 * @param {() => void} props.onClose
 */
export default function TimeZoneSheet({ value, onChange, onClose, ...sheetProps }) {
	function selectTimeZone(timeZone) {
		onChange(timeZone);
		onClose();
	}

	return (
		<BottomSheet {...sheetProps} onClose={onClose}>
			<TimeZoneOptions selectedTimeZone={value} onSelect={selectTimeZone} />
		</BottomSheet>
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
