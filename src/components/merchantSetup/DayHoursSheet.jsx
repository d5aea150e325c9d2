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
import ChipMultiSelect from "../ui/ChipMultiSelect";
import FieldError from "../ui/FieldError";
import SegmentedControl from "../ui/SegmentedControl";
import ShiftList from "./ShiftList";

const MODE_OPTIONS = [
	{ value: "shifts", label: "Open" },
	{ value: "allDay", label: "All day" },
	{ value: "closed", label: "Closed" },
];

/**
 * Edits one weekday and copies it to others. It reads its initial state from `hours` on mount.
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
	const [copyDays, setCopyDays] = useState([]);
	const shifts = { shifts: editedShifts, allDay: [ALL_DAY_SHIFT], closed: [] }[mode];
	const hasOverlap = hasOverlappingShifts(shifts);
	const copyOptions = WEEKDAYS.filter((weekday) => weekday.day !== day).map((weekday) => ({
		id: weekday.day,
		label: weekday.name,
	}));

	function applyShifts() {
		onChange(replaceDayShifts(hours, [day, ...copyDays], shifts));
		onClose();
	}

	const footer = (
		<>
			{hasOverlap && <FieldError message="Two shifts overlap. Change or remove one." />}
			<Button label="Done" disabled={hasOverlap} onPress={applyShifts} />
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
			<ChipMultiSelect
				label="Copy to other days"
				options={copyOptions}
				selectedIds={copyDays}
				onChange={setCopyDays}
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
