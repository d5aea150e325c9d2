/** Returns `values` without `value` if it has it, and with `value` appended otherwise. */
export function toggleValue(values, value) {
	return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
