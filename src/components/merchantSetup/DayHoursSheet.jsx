import { useState } from "react";

import { WEEKDAYS } from "../../constants/weekdays";
import {
	ALL_DAY_SHIFT,
	DEFAULT_SHIFT,
	hasOverlappingShifts,
	listDayShifts,
	replaceDayShifts,
} from "../../utils/shifts";
import BottomSheet from "../modals/BottomSheet";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import SegmentedControl from "../ui/SegmentedControl";
import WeekdayPicker from "../ui/WeekdayPicker";
import ShiftList from "./ShiftList";

const MODE_OPTIONS = [
	{ value: "shifts", label: "Open" },
	{ value: "allDay", label: "All day" },
	{ value: "closed", label: "Closed" },
];

/**
 * Edits the hours of `day` and applies them to the selected days.
 * It reads its initial state from `hours` on mount.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {number} props.day An ISO weekday.
 * @param {import("../../services/api/schema").OpeningHours[]} props.hours
 * @param {(hours: import("../../services/api/schema").OpeningHours[]) => void} props.onChange
 * @param {() => void} props.onClose
 */
export default function DayHoursSheet({ isVisible, day, hours, onChange, onClose }) {
	const initialShifts = listDayShifts(hours, day);
	const [mode, setMode] = useState(getMode(initialShifts));
	const [editedShifts, setEditedShifts] = useState(
		mode === "shifts" ? initialShifts : [DEFAULT_SHIFT],
	);
	const [selectedDays, setSelectedDays] = useState([day]);
	const shifts = { shifts: editedShifts, allDay: [ALL_DAY_SHIFT], closed: [] }[mode];
	const hasOverlap = hasOverlappingShifts(shifts);

	function applyShifts() {
		onChange(replaceDayShifts(hours, selectedDays, shifts));
		onClose();
	}

	const footer = (
		<>
			{hasOverlap && <FieldError message="Two shifts overlap. Change or remove one." />}
			<Button
				label="Done"
				disabled={hasOverlap || selectedDays.length === 0}
				onPress={applyShifts}
			/>
		</>
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title={WEEKDAYS[day - 1].name}
			onClose={onClose}
			footer={footer}
		>
			<SegmentedControl label="Hours" options={MODE_OPTIONS} value={mode} onChange={setMode} />
			{mode === "shifts" && <ShiftList shifts={editedShifts} onChange={setEditedShifts} />}
			<WeekdayPicker
				label="Apply to these days"
				selectedDays={selectedDays}
				errorMessage={selectedDays.length === 0 ? "Choose at least one day" : undefined}
				onChange={setSelectedDays}
			/>
		</BottomSheet>
	);
}

function getMode(shifts) {
	if (shifts.length === 0) {
		return "closed";
	}
	const [{ open, close }] = shifts;
	return open === ALL_DAY_SHIFT.open && close === ALL_DAY_SHIFT.close ? "allDay" : "shifts";
}
