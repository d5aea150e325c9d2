import { StyleSheet, View } from "react-native";

import { MAX_BUDGET_CENTS } from "../../hooks/useCostEstimator";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { describeBudgetFit, describeCostFactors } from "../../utils/mealPlanMessages";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";

const MAX_MEMBER_COUNT_DIGITS = 6;
const MEMBER_COUNT_RULES = { validate: (text) => Number(text) > 0 || "Enter 1 or more" };

/**
 * @param {object} props
 * @param {ReturnType<typeof import("../../hooks/useCostEstimator").useCostEstimator>} props.estimator
 * @param {(amountCents: number) => void} props.onApplyAmount
 */
export default function CostEstimateCard({ estimator, onApplyAmount }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { control, estimate, isStale, error, retry } = estimator;
	const budgetFit = estimate && describeBudgetFit(estimate, formatPrice);

	return (
		<Card isPadded={false}>
			<View accessible style={styles.summary}>
				<AppText variant="overline" color="perk">
					The most it can cost a month
				</AppText>
				{estimate?.amountCents > 0 ? (
					<>
						<AppText variant="largeTitle" color={isStale ? "textSecondary" : "text"}>
							{formatPrice(estimate.maxMonthlyCents)}
						</AppText>
						<AppText variant="captionStrong">{describeCostFactors(estimate, formatPrice)}</AppText>
						<AppText variant="caption" color="textSecondary">
							In the longest month, before incentives. You pay only for what people order.
						</AppText>
					</>
				) : (
					<AppText color="textSecondary">
						Set the amount, days and people to see it, or start from your budget.
					</AppText>
				)}
			</View>
			<View style={styles.body}>
				<View style={styles.fields}>
					<FormTextField
						control={control}
						name="memberCountText"
						rules={MEMBER_COUNT_RULES}
						formatText={(text) => text.replace(/\D/g, "")}
						label="Head count"
						inputMode="numeric"
						selectTextOnFocus
						maxLength={MAX_MEMBER_COUNT_DIGITS}
						style={styles.memberCountField}
					/>
					<FormPriceField
						control={control}
						name="budgetCents"
						label="Monthly budget"
						placeholder="Optional"
						isOptional
						maxCents={MAX_BUDGET_CENTS}
						style={styles.budgetField}
					/>
				</View>
				{error && (
					<Banner
						tone="danger"
						message={getErrorMessage(error)}
						actionLabel="Try again"
						onAction={retry}
					/>
				)}
				{budgetFit && <Banner tone={budgetFit.tone} icon="wallet" message={budgetFit.message} />}
				{budgetFit?.suggestedAmountCents ? (
					<Button
						label={`Use ${formatPrice(budgetFit.suggestedAmountCents)} a ${estimate.period}`}
						icon="sparkles"
						variant="secondary"
						size="small"
						disabled={isStale}
						onPress={() => onApplyAmount(budgetFit.suggestedAmountCents)}
					/>
				) : null}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		summary: { gap: spacing.xs, padding: spacing.lg, backgroundColor: tones.perk.tint },
		body: { gap: spacing.md, padding: spacing.lg },
		fields: { flexDirection: "row", gap: spacing.md },
		memberCountField: { flex: 2 },
		budgetField: { flex: 3 },
	});
}
