import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";

/**
 * @typedef {object} InvitationContent
 * @property {import("../../constants/theme").ToneName} tone
 * @property {string} illustration
 * @property {string} title
 * @property {string} message
 * @property {{icon: string, title: string, text: string}[]} terms What the user agrees to.
 */

/**
 * @param {object} props
 * @param {InvitationContent} props.content
 * @param {boolean} props.isAccepting
 * @param {boolean} props.isDeclining
 * @param {() => void} props.onAccept
 * @param {() => void} props.onDecline
 */
export default function InvitationCard({ content, isAccepting, isDeclining, onAccept, onDecline }) {
	const styles = useThemedStyles(createStyleSheet);
	const { text: color, tint: backgroundColor } = useAppTheme().tones[content.tone];

	return (
		<Card isPadded={false}>
			<View style={[styles.header, { backgroundColor }]}>
				<View style={styles.texts}>
					<AppText role="heading" variant="heading">
						{content.title}
					</AppText>
					<AppText variant="captionStrong" style={{ color }}>
						{content.message}
					</AppText>
				</View>
				<Illustration name={content.illustration} size={48} />
			</View>
			<View style={styles.body}>
				{content.terms.map(({ icon, title, text }) => (
					<View key={title} accessible style={styles.row}>
						<Icon name={icon} style={{ color }} />
						<View style={styles.texts}>
							<AppText variant="captionStrong">{title}</AppText>
							<AppText variant="caption" color="textSecondary">
								{text}
							</AppText>
						</View>
					</View>
				))}
				<View style={styles.row}>
					<Button
						label="Decline"
						variant="secondary"
						size="small"
						requiresConnection
						isLoading={isDeclining}
						disabled={isAccepting}
						onPress={onDecline}
						style={styles.button}
					/>
					<Button
						label="Accept"
						size="small"
						requiresConnection
						isLoading={isAccepting}
						disabled={isDeclining}
						onPress={onAccept}
						style={styles.button}
					/>
				</View>
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.lg,
		},
		texts: { flex: 1, gap: 2 },
		body: { gap: spacing.md, padding: spacing.lg },
		row: { flexDirection: "row", gap: spacing.md },
		button: { flex: 1 },
	});
}
