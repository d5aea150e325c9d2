import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import OnboardingHeader from "../auth/OnboardingHeader";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";

/**
 * The frame of a wizard step.
 *
 * @param {object} props
 * @param {{step: object, stepIndex: number, stepCount: number}} props.progress
 * @param {object} props.buttonProps Props of the main Button.
 * @param {unknown} [props.error] The failure of the step's request.
 * @param {boolean} [props.isScrollable] If false, children fill the screen without an introduction.
 */
export default function WizardLayout({
	progress: { step, stepIndex, stepCount },
	buttonProps,
	error,
	isScrollable = true,
	children,
}) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const isKeyboardVisible = useIsKeyboardVisible();
	const progressText = `Step ${stepIndex + 1} of ${stepCount}`;
	useAnnouncement(`${progressText}. ${step.title}`);

	const footer = (
		<>
			<View aria-hidden style={styles.progressBar}>
				{Array.from({ length: stepCount }, (_, index) => (
					<View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
				))}
			</View>
			{error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
			<Button label="Continue" {...buttonProps} />
		</>
	);

	return (
		<Screen
			title={isScrollable ? "Add your restaurant" : step.title}
			overline={progressText}
			isScrollable={isScrollable}
			footer={footer}
			onBack={() => navigation.goBack()}
			headerAction={
				<IconButton icon="close" label="Finish later" onPress={() => navigation.pop()} />
			}
		>
			{isScrollable && !isKeyboardVisible && (
				<OnboardingHeader
					illustration={step.illustration}
					title={step.title}
					message={step.message}
				/>
			)}
			{children}
		</Screen>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		progressBar: { flexDirection: "row", gap: spacing.xs, marginBottom: spacing.xs },
		segment: {
			flex: 1,
			height: spacing.xs,
			borderRadius: radii.pill,
			backgroundColor: tones.neutral.tint,
		},
		reachedSegment: { backgroundColor: colors.primary },
	});
}
