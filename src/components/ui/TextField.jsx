import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";
import Icon from "./Icon";
import IconButton from "./IconButton";

/**
 * A controlled text input. style goes to the root view; ref and other props go to TextInput.
 *
 * @param {object} props
 * @param {string} props.label Shown above the input, and its accessible name.
 * @param {boolean} [props.isLabelHidden] Shows label as the default placeholder instead.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} [props.icon] Ionicons name.
 * @param {string} [props.prefix] Fixed text before the value, such as a currency symbol.
 * @param {string} [props.suffix] Fixed text after the value, such as "%".
 * @param {number} [props.minLineCount] The height of an empty multiline input.
 * @param {string} [props.hint] Shown under the input unless there is an errorMessage.
 * @param {string} [props.errorMessage]
 * @param {boolean} [props.hasCounter] Shows the length of value out of maxLength.
 * @param {boolean} [props.isClearable]
 */
export default function TextField({
	label,
	isLabelHidden = false,
	icon,
	prefix,
	suffix,
	minLineCount = 3,
	hint,
	errorMessage,
	hasCounter = false,
	isClearable = false,
	onFocus,
	onBlur,
	style,
	...inputProps
}) {
	const { colors, isDark, spacing, typography } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const [isFocused, setIsFocused] = useState(false);
	const { value, onChangeText, maxLength, multiline } = inputProps;
	const multilineMinHeight = minLineCount * typography.body.lineHeight + 2 * spacing.md;

	function handleFocus(event) {
		setIsFocused(true);
		onFocus?.(event);
	}

	function handleBlur(event) {
		setIsFocused(false);
		onBlur?.(event);
	}

	return (
		<View style={[styles.field, style]}>
			{!isLabelHidden && <FieldLabel aria-hidden>{label}</FieldLabel>}
			<View
				style={[styles.frame, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
			>
				{icon ? <Icon name={icon} color="textSecondary" style={styles.icon} /> : null}
				{prefix ? (
					<AppText aria-hidden color="textSecondary" style={styles.prefix}>
						{prefix}
					</AppText>
				) : null}
				<TextInput
					aria-label={label}
					accessibilityHint={errorMessage || hint}
					placeholder={isLabelHidden ? label : undefined}
					placeholderTextColor={colors.textSecondary}
					cursorColor={colors.accent}
					keyboardAppearance={isDark ? "dark" : "light"}
					// iOS leaves a multiline input under the keyboard if the input itself can scroll.
					scrollEnabled={multiline ? false : undefined}
					onFocus={handleFocus}
					onBlur={handleBlur}
					style={[
						styles.input,
						Boolean(icon) && styles.inputWithIcon,
						Boolean(prefix) && styles.inputWithPrefix,
						multiline && [styles.multilineInput, { minHeight: multilineMinHeight }],
					]}
					{...inputProps}
				/>
				{suffix ? (
					<AppText aria-hidden color="textSecondary" style={styles.suffix}>
						{suffix}
					</AppText>
				) : null}
				{hasCounter && (
					<AppText variant="caption" color="textSecondary" style={styles.counter}>
						{value.length}/{maxLength}
					</AppText>
				)}
				{isClearable && value.length > 0 && (
					<IconButton
						icon="close-circle"
						iconSize={18}
						color="textSecondary"
						label="Clear text"
						onPress={() => onChangeText("")}
					/>
				)}
			</View>
			<FieldError message={errorMessage} />
			{hint && !errorMessage ? (
				<AppText variant="caption" color="textSecondary">
					{hint}
				</AppText>
			) : null}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones, typography }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		frame: {
			flexDirection: "row",
			alignItems: "center",
			minHeight: sizes.control,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${tones.accent.tint}` },
		invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${tones.danger.tint}` },
		// The icon overlaps the input's padding, so that pressing it focuses the input.
		icon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
		// lineHeight is omitted because it shifts single-line text off center on iOS.
		input: {
			flex: 1,
			alignSelf: "stretch",
			minWidth: 0,
			paddingHorizontal: spacing.lg,
			paddingVertical: spacing.md,
			color: colors.text,
			fontFamily: typography.body.fontFamily,
			fontSize: typography.body.fontSize,
			outlineStyle: "solid",
			outlineWidth: 0,
		},
		inputWithIcon: { paddingLeft: sizes.touchTarget },
		prefix: { paddingLeft: spacing.lg },
		inputWithPrefix: { paddingLeft: spacing.xs },
		suffix: { paddingRight: spacing.lg },
		multilineInput: { textAlignVertical: "top" },
		counter: {
			alignSelf: "flex-end",
			paddingRight: spacing.lg,
			paddingBottom: spacing.lg,
			fontVariant: ["tabular-nums"],
		},
	});
}
