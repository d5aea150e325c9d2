import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useDeletionNoticeStore } from "../../stores/useDeletionNoticeStore";
import DeletionNotice from "../auth/DeletionNotice";
import EmailForm from "../auth/EmailForm";
import SignInHero from "../auth/SignInHero";
import AppText from "../ui/AppText";
import Screen from "../ui/Screen";

export default function SignInScreen({ navigation }) {
	const styles = useThemedStyles(createStyleSheet);
	const isDeletionNoticeVisible = useDeletionNoticeStore((state) => state.isVisible);

	if (isDeletionNoticeVisible) {
		return <DeletionNotice />;
	}
	return (
		<Screen headerVariant="none">
			<SignInHero />
			<View style={styles.content}>
				<View style={styles.introduction}>
					<AppText variant="heading" color="accent">
						Swingby
					</AppText>
					<AppText role="heading" variant="display" maxFontSizeMultiplier={1.15}>
						{"Order ahead.\nSkip the queue."}
					</AppText>
					<AppText color="textSecondary">
						Pick up from places near home and work, on your own or for the whole team.
					</AppText>
				</View>
				<EmailForm onCodeSent={(email) => navigation.navigate("VerifyCode", { email })} />
				<AppText variant="caption" color="textSecondary" align="center">
					New here? The same code creates your account.
				</AppText>
			</View>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
		introduction: { gap: spacing.sm, marginBottom: spacing.md },
	});
}
