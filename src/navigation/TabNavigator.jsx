import Ionicons from "@expo/vector-icons/Ionicons";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../hooks/useAppTheme";

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

/**
 * @typedef {object} TabDefinition
 * @property {string} name
 * @property {string} title
 * @property {string} icon An Ionicons name that also has an "-outline" variant.
 * @property {string} linking The deep link's path.
 * @property {boolean} [isLazy] If false, the screen mounts before its first focus.
 * @property {() => import("react").ComponentType} getComponent
 */

/** @param {{tabs: TabDefinition[]}} props */
export default function TabNavigator({ tabs }) {
	const { colors, spacing, typography } = useAppTheme();
	const insets = useSafeAreaInsets();

	return (
		<Tab.Navigator
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: colors.accent,
				tabBarInactiveTintColor: colors.textSecondary,
				tabBarLabelPosition: "below-icon",
				tabBarLabelStyle: { ...typography.label, fontWeight: "normal" },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
			}}
		>
			{tabs.map(({ name, title, icon, isLazy = true, getComponent }) => (
				<Tab.Screen
					key={name}
					name={name}
					getComponent={getComponent}
					options={{
						title,
						lazy: isLazy,
						tabBarAccessibilityLabel: title,
						tabBarIcon: ({ focused, color }) => (
							<Ionicons name={focused ? icon : `${icon}-outline`} size={24} color={color} />
						),
					}}
				/>
			))}
		</Tab.Navigator>
	);
}
