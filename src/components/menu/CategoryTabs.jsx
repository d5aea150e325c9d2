import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import SlidingIndicator from "../ui/SlidingIndicator";

const MAX_TAB_WIDTH = 220;

/**
 * A horizontally scrolling tab per section, which keeps the active tab centered.
 *
 * @param {object} props
 * @param {import("../../utils/menuLayout").MenuSection[]} props.sections
 * @param {number} props.activeIndex
 * @param {number} props.height
 * @param {(sectionIndex: number) => void} props.onSelect
 */
export default function CategoryTabs({ sections, activeIndex, height, onSelect }) {
	const styles = useThemedStyles(createStyleSheet);
	const { width: windowWidth } = useWindowDimensions();
	const isMotionReduced = useReducedMotion();
	const scrollViewRef = useRef(null);
	const [layoutsByKey, setLayoutsByKey] = useState({});
	const activeLayout = layoutsByKey[sections[activeIndex]?.key];

	useEffect(() => {
		if (activeLayout) {
			const x = Math.max(0, activeLayout.x + (activeLayout.width - windowWidth) / 2);
			scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
		}
	}, [activeLayout, windowWidth, isMotionReduced]);

	function storeLayout(key, layout) {
		setLayoutsByKey((layouts) => ({ ...layouts, [key]: layout }));
	}

	function selectTab(index) {
		playSelectionHaptic();
		onSelect(index);
	}

	return (
		<View style={[styles.bar, { height }]}>
			<ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
				<View role="tablist" style={styles.tabs}>
					{sections.map(({ key, title }, index) => (
						<AppPressable
							key={key}
							role="tab"
							aria-selected={index === activeIndex}
							onLayout={({ nativeEvent }) => storeLayout(key, nativeEvent.layout)}
							onPress={() => selectTab(index)}
							style={styles.tab}
						>
							<AppText
								variant="bodyStrong"
								color={index === activeIndex ? "text" : "textSecondary"}
								align="center"
								numberOfLines={1}
							>
								{title}
							</AppText>
						</AppPressable>
					))}
					{activeLayout && (
						<SlidingIndicator
							x={activeLayout.x}
							width={activeLayout.width}
							style={styles.indicator}
						/>
					)}
				</View>
			</ScrollView>
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		bar: {
			borderBottomWidth: 1,
			borderBottomColor: colors.border,
			backgroundColor: colors.background,
		},
		tabs: { flexDirection: "row", gap: spacing.xl, paddingHorizontal: spacing.page },
		tab: { justifyContent: "center", minWidth: sizes.touchTarget, maxWidth: MAX_TAB_WIDTH },
		indicator: { height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
	});
}
