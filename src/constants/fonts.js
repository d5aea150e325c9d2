// Imported by weight: the package roots would bundle every weight of each typeface.
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

/** One family per weight, because Android ignores fontWeight on a font loaded at run time. */
export const FONT_FAMILIES = {
	heading: "Fraunces_600SemiBold",
	regular: "Inter_400Regular",
	semiBold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
};

/** The font map for expo-font's useFonts. */
export const FONT_ASSETS = {
	[FONT_FAMILIES.heading]: Fraunces_600SemiBold,
	[FONT_FAMILIES.regular]: Inter_400Regular,
	[FONT_FAMILIES.semiBold]: Inter_600SemiBold,
	[FONT_FAMILIES.bold]: Inter_700Bold,
};
