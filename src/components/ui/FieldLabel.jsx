import AppText from "./AppText";

/** The caption above a form control. Other props go to AppText. */
export default function FieldLabel(props) {
	return <AppText variant="captionStrong" color="textSecondary" {...props} />;
}
