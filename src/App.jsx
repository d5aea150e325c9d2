import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "./hooks/useServices";
import NavigationRoot from "./navigation/NavigationRoot";
import { createQueryClient } from "./services/queryClient";

SplashScreen.preventAutoHideAsync();

/** @param {{services: import("./hooks/useServices").Services}} props */
export default function App({ services }) {
	const [queryClient] = useState(createQueryClient);

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<QueryClientProvider client={queryClient}>
						<NavigationRoot />
					</QueryClientProvider>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
