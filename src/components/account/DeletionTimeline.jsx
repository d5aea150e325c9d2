import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listDeletionStages } from "../../utils/accountDeletion";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

const MARKER_SIZE = 36;

/** @param {{account: import("../../services/api/schema").AccountResponse}} props */
export default function DeletionTimeline({ account }) {
	const stages = listDeletionStages(account);

	return (
		<Card>
			{stages.map((stage) => (
				<Stage key={stage.title} stage={stage} isLast={stage === stages.at(-1)} />
			))}
		</Card>
	);
}

function Stage({ stage: { title, icon, tone, consequences }, isLast }) {
	const { text: color, tint } = useAppTheme().tones[tone];
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.stage}>
			<View style={styles.markerColumn}>
				<View style={[styles.marker, { backgroundColor: tint }]}>
					<Icon name={icon} size={18} style={{ color }} />
				</View>
				{!isLast && <View style={styles.connector} />}
			</View>
			<View style={[styles.texts, !isLast && styles.spacedTexts]}>
				<AppText role="heading" variant="subheading">
					{title}
				</AppText>
				{consequences.map((consequence) => (
					<AppText key={consequence} color="textSecondary">
						{consequence}
					</AppText>
				))}
			</View>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		stage: { flexDirection: "row", gap: spacing.md },
		markerColumn: { alignItems: "center" },
		marker: {
			alignItems: "center",
			justifyContent: "center",
			width: MARKER_SIZE,
			height: MARKER_SIZE,
			borderRadius: radii.pill,
		},
		connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
		texts: { flex: 1, gap: spacing.sm, paddingTop: 7 },
		spacedTexts: { paddingBottom: spacing.xl },
	});
}
