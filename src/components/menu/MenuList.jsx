import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useMenuScroll } from "../../hooks/useMenuScroll";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useTimeOfDay } from "../../hooks/useTimeOfDay";
import { isInTimeWindow } from "../../utils/menuItemLabels";
import { CART_BAR_CLEARANCE } from "../restaurant/CartBar";
import AppText from "../ui/AppText";
import CategoryTabs from "./CategoryTabs";
import MenuItemRow from "./MenuItemRow";

// The list header has index 0, and the tabs are the first row.
const STICKY_INDICES = [1];
// In viewport heights: the visible one, and two on each side.
const WINDOW_SIZE = 5;

/**
 * A virtualized menu with sticky category tabs. Other props go to FlatList.
 *
 * @param {object} props
 * @param {import("../../utils/menuLayout").MenuSection[]} props.sections
 * @param {string} props.timeZone The restaurant's.
 * @param {import("react").ReactNode} props.header Shown above the tabs, at any height.
 * @param {import("react-native-reanimated").SharedValue<number>} props.scrollY Receives the offset.
 * @param {(menuItemId: string) => void} props.onItemPress Must be stable, or every row re-renders.
 */
export default function MenuList({
	sections,
	timeZone,
	header,
	scrollY,
	onItemPress,
	...flatListProps
}) {
	const styles = useThemedStyles(createStyleSheet);
	const timeOfDay = useTimeOfDay(timeZone);
	const { listProps, endPadding, activeSectionIndex, handleHeaderLayout, scrollToSection } =
		useMenuScroll(sections, scrollY);

	function renderRow({ item: row }) {
		switch (row.type) {
			case "tabs":
				return (
					<CategoryTabs
						sections={sections}
						activeIndex={activeSectionIndex}
						height={row.height}
						onSelect={scrollToSection}
					/>
				);
			case "heading":
				return (
					<View testID="menu-heading" style={[styles.heading, { height: row.height }]}>
						<AppText role="heading" variant="heading" numberOfLines={1}>
							{row.title}
						</AppText>
					</View>
				);
			default:
				return (
					<MenuItemRow
						menuItem={row.menuItem}
						isServedNow={isInTimeWindow(row.menuItem.timeWindow, timeOfDay)}
						height={row.height}
						onPress={onItemPress}
					/>
				);
		}
	}

	return (
		<Animated.FlatList
			testID="menu-list"
			renderItem={renderRow}
			ListHeaderComponent={
				<View testID="menu-header" onLayout={handleHeaderLayout}>
					{header}
				</View>
			}
			stickyHeaderIndices={sections.length > 0 ? STICKY_INDICES : undefined}
			windowSize={WINDOW_SIZE}
			// Android's default of true can detach a sticky row whose layout position is off screen.
			removeClippedSubviews={false}
			showsVerticalScrollIndicator={false}
			contentContainerStyle={{ paddingBottom: Math.max(endPadding, CART_BAR_CLEARANCE) }}
			{...listProps}
			{...flatListProps}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		heading: { justifyContent: "flex-end", paddingHorizontal: spacing.page },
	});
}
