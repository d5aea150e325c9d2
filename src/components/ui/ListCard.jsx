import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "./Card";
import Divider from "./Divider";

/** A card of rows, with a divider between its direct children. Other props go to Card. */
export default function ListCard({ style, children, ...cardProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card isPadded={false} style={[styles.card, style]} {...cardProps}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { paddingHorizontal: spacing.lg },
	});
}
