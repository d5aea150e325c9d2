import { useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAnimatedScrollHandler, useReducedMotion } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { calculateMenuLayout, findSectionIndex } from "../utils/menuLayout";
import { useAppTheme } from "./useAppTheme";

// A longer animated jump would pass over rows that are not mounted.
const MAX_ANIMATED_VIEWPORT_COUNT = 2;

/**
 * Lays out the rows of MenuList, and maps between its scroll offset and the active section.
 *
 * @param {import("../utils/menuLayout").MenuSection[]} sections
 * @param {import("react-native-reanimated").SharedValue<number>} scrollY Receives the offset.
 */
export function useMenuScroll(sections, scrollY) {
	const theme = useAppTheme();
	const { fontScale } = useWindowDimensions();
	const isMotionReduced = useReducedMotion();
	const listRef = useRef(null);
	const [headerHeight, setHeaderHeight] = useState(0);
	const [viewportHeight, setViewportHeight] = useState(0);
	const [activeSectionIndex, setActiveSectionIndex] = useState(0);
	const { rows, sectionOffsets, height } = useMemo(
		() => calculateMenuLayout(sections, theme, fontScale),
		[sections, theme, fontScale],
	);

	function updateActiveSection(scrollOffset) {
		setActiveSectionIndex(findSectionIndex(sectionOffsets, scrollOffset - headerHeight));
	}

	const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
		scrollY.set(contentOffset.y);
		scheduleOnRN(updateActiveSection, contentOffset.y);
	});

	function scrollToSection(sectionIndex) {
		const offset = headerHeight + sectionOffsets[sectionIndex];
		const isWithinAnimationRange =
			Math.abs(offset - scrollY.get()) < viewportHeight * MAX_ANIMATED_VIEWPORT_COUNT;
		listRef.current.scrollToOffset({
			offset,
			animated: isWithinAnimationRange && !isMotionReduced,
		});
	}

	return {
		listProps: {
			ref: listRef,
			data: rows,
			getItemLayout: (data, index) => ({
				index,
				length: data[index].height,
				offset: headerHeight + data[index].offset,
			}),
			onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
			onScroll: handleScroll,
		},
		// Lets a short last section scroll up to the tabs.
		endPadding: sections.length > 1 ? sectionOffsets.at(-1) + viewportHeight - height : 0,
		activeSectionIndex,
		handleHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
		scrollToSection,
	};
}
