export const COMPANY_PEOPLE_ROUTES = [
	{
		name: "InvitePeople",
		getComponent: () => require("../../components/screens/company/InvitePeopleScreen").default,
	},
	{
		name: "ChooseMembers",
		getComponent: () => require("../../components/screens/company/ChooseMembersScreen").default,
	},
	{
		name: "GiveCredit",
		getComponent: () => require("../../components/screens/company/GiveCreditScreen").default,
	},
];
