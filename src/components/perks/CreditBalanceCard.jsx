import { formatLastDate } from "../../utils/shortDates";
import AppText from "../ui/AppText";
import PerkCard from "./PerkCard";

/**
 * @param {object} props
 * @param {string} props.companyName
 * @param {import("../../services/api/schema").OwnCredit} props.credit
 * @param {import("../../utils/calendarDates").CalendarDate} props.today In the company's time zone.
 */
export default function CreditBalanceCard({ companyName, credit, today }) {
	return (
		<PerkCard
			size="large"
			title={`A gift from ${companyName}`}
			amountCents={credit.remainingCents}
			caption={`to spend by ${formatLastDate(credit.expiresOn, today)}`}
			illustration="wrapped-gift"
		>
			{credit.message ? (
				<AppText variant="bodyStrong" color="onOverlay">
					“{credit.message}”
				</AppText>
			) : null}
		</PerkCard>
	);
}
