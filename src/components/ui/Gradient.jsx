import { LinearGradient } from "expo-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * A view filled with a diagonal gradient. Other props go to LinearGradient.
 *
 * @param {object} props
 * @param {string[]} props.colors
 */
export default function Gradient(props) {
	return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
