import { formatCount } from "./formatCount";

export function sumQuantities(lines) {
	return lines.reduce((sum, line) => sum + line.quantity, 0);
}

/** Formats the total quantity of `lines` as "1 item" or "3 items". */
export function formatItemCount(lines) {
	return formatCount(sumQuantities(lines), "item");
}

/** Formats `line` as "2× Gyoza". */
export function formatLineTitle({ quantity, name }) {
	return `${quantity}× ${name}`;
}
