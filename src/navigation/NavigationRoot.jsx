import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";

import CrashScreen from "../components/screens/CrashScreen";
import ToastHost from "../components/ui/ToastHost";
import { FONT_ASSETS } from "../constants/fonts";
import { useAppFocus } from "../hooks/useAppFocus";
import { useAppTheme } from "../hooks/useAppTheme";
import { useConnectivityMonitor } from "../hooks/useConnectivityMonitor";
import { useLiveEvents } from "../hooks/useLiveEvents";
import { useQueryPersistence } from "../hooks/useQueryPersistence";
import { useSessionLifecycle } from "../hooks/useSessionLifecycle";
import { navigationRef } from "../services/navigation/navigationRef";
import { useSessionStore } from "../stores/useSessionStore";
import { linking } from "./linking";
import RootStack from "./RootStack";

export default function NavigationRoot() {
	const theme = useAppTheme();
	const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const isSessionRestored = useSessionStore((state) => state.isRestored);

	useQueryPersistence();
	useSessionLifecycle();
	useAppFocus();
	useConnectivityMonitor();
	useLiveEvents();

	// After a font error the app continues with the system font.
	if (!isSessionRestored || !(areFontsLoaded || fontError)) {
		return null;
	}
	return (
		<NavigationContainer
			ref={navigationRef}
			theme={navigationTheme}
			linking={linking}
			onReady={SplashScreen.hide}
		>
			<StatusBar style={theme.isDark ? "light" : "dark"} />
			<ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
				<RootStack />
			</ErrorBoundary>
			<ToastHost />
		</NavigationContainer>
	);
}

function createNavigationTheme({ colors, isDark }) {
	return {
		...DefaultTheme,
		dark: isDark,
		colors: {
			primary: colors.accent,
			background: colors.background,
			card: colors.surface,
			text: colors.text,
			border: colors.border,
			notification: colors.primary,
		},
	};
}
