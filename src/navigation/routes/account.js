export const ACCOUNT_ROUTES = [
	{
		name: "EditPlace",
		linking: "account/places/:kind",
		getComponent: () => require("../../components/screens/EditPlaceScreen").default,
	},
	{
		name: "EditProfile",
		linking: "account/profile",
		getComponent: () => require("../../components/screens/EditProfileScreen").default,
	},
	{
		name: "NotificationSettings",
		linking: "account/notifications",
		getComponent: () => require("../../components/screens/NotificationSettingsScreen").default,
	},
	{
		name: "DataDeletion",
		linking: "account/deletion",
		getComponent: () => require("../../components/screens/DataDeletionScreen").default,
	},
];
