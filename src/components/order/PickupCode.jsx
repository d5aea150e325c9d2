import AppText from "../ui/AppText";

/**
 * A pickup code that screen readers read digit by digit. Other props go to AppText.
 *
 * @param {object} props
 * @param {string} props.code
 */
export default function PickupCode({ code, ...textProps }) {
	return (
		<AppText
			aria-label={`Pickup code ${[...code].join(" ")}`}
			variant="code"
			numberOfLines={1}
			{...textProps}
		>
			{code}
		</AppText>
	);
}
