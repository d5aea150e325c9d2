import Ionicons from "@expo/vector-icons/Ionicons";

import { useAppTheme } from "../../hooks/useAppTheme";

/**
 * A decorative Ionicons glyph, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {import("../../constants/theme").ColorName} [props.color]
 */
export default function Icon({ name, size = 20, color = "text", style }) {
	const { colors } = useAppTheme();

	return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
