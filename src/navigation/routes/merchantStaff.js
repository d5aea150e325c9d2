export const MERCHANT_STAFF_ROUTES = [
	{
		name: "MerchantStaff",
		linking: "merchant/staff",
		getComponent: () => require("../../components/screens/merchant/MerchantStaffScreen").default,
	},
];
