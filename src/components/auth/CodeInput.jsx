import { useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import OTPTextInput from "react-native-otp-textinput";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { applyCellText, SIGN_IN_CODE_LENGTH } from "../../utils/signIn";

/**
 * One cell per digit, behaving as a single controlled field. It replaces the cells' maxLength and
 * handlers, which cut a pasted or autofilled code to its first digit.
 *
 * @param {object} props
 * @param {string} props.code
 * @param {(code: string) => void} props.onChange
 * @param {boolean} props.isInvalid
 */
export default function CodeInput({ code, onChange, isInvalid }) {
	const { colors, isDark } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const inputRef = useRef(null);

	// setValue focuses the cell of the last character and doesn't display a line break, so the
	// appended one moves the focus to the first empty cell.
	const syncCells = useCallback(() => {
		inputRef.current?.setValue(`${code}\n`.slice(0, SIGN_IN_CODE_LENGTH));
	}, [code]);
	useEffect(syncCells, [syncCells]);

	function handleChangeText(cellText) {
		const nextCode = applyCellText(code, cellText);
		if (nextCode !== code) {
			onChange(nextCode);
		}
	}

	function handleKeyPress({ nativeEvent }) {
		if (nativeEvent.key === "Backspace") {
			onChange(code.slice(0, -1));
		}
	}

	return (
		<OTPTextInput
			ref={inputRef}
			inputCount={SIGN_IN_CODE_LENGTH}
			aria-label="Code digit"
			accessibilityHint={`${code.length} of ${SIGN_IN_CODE_LENGTH} digits entered`}
			autoFocus
			autoComplete="one-time-code"
			keyboardType="number-pad"
			keyboardAppearance={isDark ? "dark" : "light"}
			maxLength={undefined}
			maxFontSizeMultiplier={1.4}
			onChangeText={handleChangeText}
			onKeyPress={handleKeyPress}
			onFocus={syncCells}
			tintColor={isInvalid ? colors.danger : colors.accent}
			offTintColor={isInvalid ? colors.danger : colors.border}
			containerStyle={styles.row}
			textInputStyle={styles.cell}
		/>
	);
}

function createStyleSheet({ colors, radii, spacing, typography }) {
	return StyleSheet.create({
		row: { gap: spacing.sm },
		cell: {
			flex: 1,
			minWidth: 0,
			height: 60,
			margin: 0,
			padding: 0,
			borderWidth: 1.5,
			borderBottomWidth: 1.5,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
			color: colors.text,
			fontFamily: typography.code.fontFamily,
			fontSize: typography.code.fontSize,
			fontWeight: "normal",
			outlineStyle: "solid",
			outlineWidth: 0,
		},
	});
}
