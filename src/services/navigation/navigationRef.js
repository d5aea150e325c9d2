import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigation from outside a screen, such as a tap on a push or a toast. */
export const navigationRef = createNavigationContainerRef();
