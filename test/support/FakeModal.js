import { createElement, useEffect, useRef } from "react";
import { Platform } from "react-native";

/** Unlike the Jest preset's Modal, it calls `onDismiss` on iOS after it has closed. */
export default function FakeModal(props) {
	const { visible, onDismiss } = props;
	const wasVisibleRef = useRef(visible);

	useEffect(() => {
		const isDismissed = wasVisibleRef.current && !visible;
		wasVisibleRef.current = visible;
		if (isDismissed && Platform.OS === "ios") {
			onDismiss?.();
		}
	}, [visible, onDismiss]);

	return visible ? createElement("Modal", props) : null;
}
