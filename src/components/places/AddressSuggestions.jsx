import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { isApproximate, splitAddress, usesGeoNames } from "../../utils/geocodeResults";
import { getErrorMessage } from "../../utils/getErrorMessage";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Banner from "../ui/Banner";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Skeleton from "../ui/Skeleton";
import SkeletonGroup from "../ui/SkeletonGroup";

const NO_MATCH_TITLE = "We can't find that address";
const SKELETON_WIDTHS = ["55%", "45%", "60%"];

/**
 * The states of an address search. They are compact, because the keyboard would cover
 * QueryBoundary's full-height views.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult} props.query
 * @param {(result: import("../../services/api/schema").GeocodeResult) => void} props.onSelect
 */
export default function AddressSuggestions({ query, onSelect }) {
	if (query.isError) {
		return (
			<Banner
				tone="danger"
				message={getErrorMessage(query.error)}
				actionLabel="Try again"
				onAction={query.refetch}
			/>
		);
	}
	if (!query.data) {
		return <SuggestionsSkeleton />;
	}
	if (query.data.length === 0) {
		return <NoMatchCard />;
	}
	return (
		<>
			<ListCard>
				{query.data.map((result) => {
					const { firstLine, secondLine } = splitAddress(result.address);
					return (
						<ListRow
							key={result.address}
							icon={isApproximate(result) ? "map-outline" : "location-outline"}
							title={firstLine}
							subtitle={secondLine}
							trailing={isApproximate(result) ? <Badge label="Approximate" /> : undefined}
							onPress={() => onSelect(result)}
						/>
					);
				})}
			</ListCard>
			{query.data.some(usesGeoNames) && (
				<AppText variant="caption" color="textSecondary" align="center">
					Town data from GeoNames (CC BY 4.0)
				</AppText>
			)}
		</>
	);
}

function NoMatchCard() {
	useAnnouncement(NO_MATCH_TITLE);

	return (
		<ListCard>
			<ListRow
				leading={<Illustration name="magnifying-glass-tilted-left" />}
				title={NO_MATCH_TITLE}
				subtitle="Check the spelling, or add the town or postcode."
			/>
		</ListCard>
	);
}

function SuggestionsSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<SkeletonGroup>
			<ListCard>
				{SKELETON_WIDTHS.map((width) => (
					<View key={width} style={styles.skeletonRow}>
						<Skeleton width={22} height={22} radius="pill" />
						<View style={styles.skeletonTexts}>
							<Skeleton width={width} height={14} />
							<Skeleton width="75%" height={11} />
						</View>
					</View>
				))}
			</ListCard>
		</SkeletonGroup>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		skeletonRow: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingVertical: spacing.lg,
		},
		skeletonTexts: { flex: 1, gap: spacing.sm },
	});
}
