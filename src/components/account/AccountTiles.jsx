import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { describeWallet } from "../../utils/paymentMethods";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";

/**
 * The links to Wallet and Perks.
 *
 * @param {{company: import("../../services/api/schema").CompanySummary | null}} props
 */
export default function AccountTiles({ company }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const { data: paymentMethods } = usePaymentMethodsQuery();

	return (
		<View style={styles.tiles}>
			<Tile
				illustration="credit-card"
				title="Wallet"
				subtitle={describeWallet(paymentMethods)}
				onPress={() => navigation.navigate("Wallet")}
				style={styles.walletTile}
			/>
			<Tile
				illustration="bento-box"
				title="Perks"
				subtitle={company ? `From ${company.name}` : "Meals from work"}
				onPress={() => navigation.navigate("Perks")}
				style={styles.perksTile}
			/>
		</View>
	);
}

function Tile({ illustration, title, subtitle, onPress, style }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card onPress={onPress} style={[styles.tile, style]}>
			<View style={styles.tileHeader}>
				<Illustration name={illustration} size={48} />
				<Icon name="chevron-forward" size={18} color="textSecondary" />
			</View>
			<AppText variant="subheading">{title}</AppText>
			<AppText variant="caption" color="textSecondary" numberOfLines={2}>
				{subtitle}
			</AppText>
		</Card>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		tiles: { flexDirection: "row", gap: spacing.md },
		tile: { flex: 1, gap: 2, padding: spacing.md },
		walletTile: { backgroundColor: tones.accent.tint },
		perksTile: { backgroundColor: tones.perk.tint },
		tileHeader: {
			flexDirection: "row",
			justifyContent: "space-between",
			marginBottom: spacing.xs,
		},
	});
}
