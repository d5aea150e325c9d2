import { useState } from "react";
import { useController } from "react-hook-form";

import { formatTimeZone } from "../../utils/timeZones";
import { formatWeeklyHours } from "../../utils/weeklyHours";
import TimeZoneSheet from "../modals/TimeZoneSheet";
import AppText from "../ui/AppText";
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
	const [daySheet, setDaySheet] = useState({ key: 0, day: 1, isVisible: false });
	const [isTimeZoneSheetVisible, setIsTimeZoneSheetVisible] = useState(false);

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
						<Icon name="chevron-forward" size={18} color="textSecondary" />
					</>
				}
				onPress={() => setDaySheet({ key: daySheet.key + 1, day, isVisible: true })}
			/>
		);
	}

	return (
		<>
			<FieldError message={fieldState.error?.message} />
			<ListCard>{formatWeeklyHours(hoursField.value).map(renderDay)}</ListCard>
			<ListCard>
				<ListRow
					icon="globe-outline"
					title="Time zone"
					subtitle={formatTimeZone(timeZoneField.value)}
					onPress={() => setIsTimeZoneSheetVisible(true)}
				/>
			</ListCard>
			<TimeZoneSheet
				isVisible={isTimeZoneSheetVisible}
				title="Time zone"
				value={timeZoneField.value}
				onChange={timeZoneField.onChange}
				onClose={() => setIsTimeZoneSheetVisible(false)}
			/>
			<DayHoursSheet
				key={daySheet.key}
				isVisible={daySheet.isVisible}
				day={daySheet.day}
				hours={hoursField.value}
				onChange={hoursField.onChange}
				onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
			/>
		</>
	);
}
