import { useState } from "react";
import { useController } from "react-hook-form";

import { formatTimeZone, getDeviceTimeZone } from "../../utils/timeZones";
import { formatWeeklyHours } from "../../utils/weeklyHours";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import DayHoursSheet from "./DayHoursSheet";

export default function HoursFields({ control }) {
	const { field: hoursField, fieldState } = useController({
		control,
		name: "hours",
		rules: { required: "Open on at least one day" },
	});
	const { field: timeZoneField } = useController({ control, name: "timeZone" });
	const [sheet, setSheet] = useState({ key: 0, day: 1, isVisible: false });
	const deviceTimeZone = getDeviceTimeZone();

	function renderDay({ day, name, intervals }) {
		const hoursText = intervals.join("\n") || "Closed";
		return (
			<ListRow
				key={day}
				// At large text sizes, the full name doesn't fit beside "11:30 am – 10:30 pm".
				title={name.slice(0, 3)}
				aria-label={`${name}, ${hoursText}`}
				trailing={
					<>
						<AppText align="right" color={intervals.length > 0 ? "text" : "textSecondary"}>
							{hoursText}
						</AppText>
						<Icon name="chevron-forward" size={18} color="accent" />
					</>
				}
				onPress={() => setSheet({ key: sheet.key + 1, day, isVisible: true })}
			/>
		);
	}

	return (
		<>
			<FieldError message={fieldState.error?.message} />
			<ListCard>{formatWeeklyHours(hoursField.value).map(renderDay)}</ListCard>
			<Banner
				tone="neutral"
				icon="globe-outline"
				message={`These hours are in ${formatTimeZone(timeZoneField.value)}.`}
			/>
			{timeZoneField.value !== deviceTimeZone && (
				<Button
					label={`Use ${formatTimeZone(deviceTimeZone)} instead`}
					variant="text"
					size="small"
					onPress={() => timeZoneField.onChange(deviceTimeZone)}
				/>
			)}
			<DayHoursSheet
				key={sheet.key}
				isVisible={sheet.isVisible}
				day={sheet.day}
				hours={hoursField.value}
				onChange={hoursField.onChange}
				onClose={() => setSheet({ ...sheet, isVisible: false })}
			/>
		</>
	);
}
