export function buildSalesReport(overrides) {
	const totals = {
		orderCount: 4,
		totalCents: 6600,
		cardCents: 4300,
		perkCreditCents: 1500,
		stampRewardCents: 800,
		taxCents: 600,
		refundCount: 1,
		refundedCents: 1595,
	};
	return {
		...totals,
		days: [{ ...totals, date: "2027-01-04" }],
		bestSellers: [
			{ name: "Tonkotsu ramen", quantity: 3, subtotalCents: 4700 },
			{ name: "Gyoza", quantity: 2, subtotalCents: 1300 },
		],
		...overrides,
	};
}

export function buildEmptySalesReport(overrides) {
	return {
		orderCount: 0,
		totalCents: 0,
		cardCents: 0,
		perkCreditCents: 0,
		stampRewardCents: 0,
		taxCents: 0,
		refundCount: 0,
		refundedCents: 0,
		days: [],
		bestSellers: [],
		...overrides,
	};
}
