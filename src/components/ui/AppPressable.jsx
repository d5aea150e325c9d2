import { Pressable, StyleSheet } from "react-native";

/**
 * The base of every control: a Pressable that dims while pressed. Other props go to Pressable.
 *
 * @param {object} props
 * @param {import("react-native").Role} [props.role]
 * @param {boolean} [props.disabled]
 */
export default function AppPressable({ role = "button", style, ...pressableProps }) {
	return (
		<Pressable
			role={role}
			style={({ pressed }) => [style, pressed && styles.pressed]}
			{...pressableProps}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
});
