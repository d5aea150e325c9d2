const BUNDLE_ID = "app.swingby";
const BRAND_COLOR = "#F59E0B";
const DARK_BACKGROUND_COLOR = "#0C0F17";
const LIGHT_BACKGROUND_COLOR = "#F8FAFC";
const CAMERA_PERMISSION =
	"Swingby uses the camera to scan pickup codes and to take photos for your menu.";

module.exports = {
	name: "Swingby",
	slug: "swingby",
	scheme: "swingby",
	version: "1.0.0",
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: BUNDLE_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: BUNDLE_ID,
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			// A themed icon uses only the alpha channel.
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: DARK_BACKGROUND_COLOR,
		},
		// Expo's project template declares these by default. WRITE_EXTERNAL_STORAGE must stay
		// declared: expo-image-picker doesn't open the camera without it on Android 9 and older.
		blockedPermissions: [
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	plugins: [
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		[
			"expo-camera",
			{
				cameraPermission: CAMERA_PERMISSION,
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-image-picker",
			{
				cameraPermission: CAMERA_PERMISSION,
				photosPermission: "Swingby uses the photos you choose for your restaurant and its menu.",
				microphonePermission: false,
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission:
					"Swingby uses your location to show places near you and to fill in your address.",
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		[
			"expo-notifications",
			{ icon: "./assets/notification-icon.png", color: BRAND_COLOR, defaultChannel: "orders" },
		],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-icon.png",
				imageWidth: 160,
				backgroundColor: LIGHT_BACKGROUND_COLOR,
				dark: { backgroundColor: DARK_BACKGROUND_COLOR },
			},
		],
		[
			"react-native-maps",
			{
				// Without a key in the manifest a map crashes the app. An invalid key only leaves it blank.
				androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY || "unset",
				iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
			},
		],
	],
	extra: {
		apiUrl: process.env.API_URL,
		cardVaultUrl: process.env.CARD_VAULT_URL,
		supportUrl: process.env.SUPPORT_URL,
		privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
		hasIosGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
	},
};
