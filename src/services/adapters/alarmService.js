import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

const VIBRATION_DURATION_MS = 600;
const VIBRATION_INTERVAL_MS = 2_000;

/**
 * @typedef {object} AlarmService Its sounds also play in silent mode.
 * @property {() => void} startAlarm Repeats a sound and a vibration until `stopAlarm`. Idempotent.
 * @property {() => void} stopAlarm
 * @property {() => void} playCancellationAlert Plays a different sound once.
 */

/** @returns {AlarmService} */
export function createAlarmService() {
	// Created on first use, because customers never need them.
	let alarmPlayer;
	let cancellationPlayer;
	let vibrationTimer;
	let isAlarmActive = false;

	return {
		startAlarm() {
			if (isAlarmActive) {
				return;
			}
			isAlarmActive = true;
			vibrateOnce();
			// On Android, any haptic feedback would end a natively repeating pattern.
			vibrationTimer = setInterval(vibrateOnce, VIBRATION_INTERVAL_MS);
			runWithAudioMode(() => {
				// stopAlarm can run while the audio mode is being set.
				if (isAlarmActive) {
					alarmPlayer ??= createAudioPlayer(require("../../../assets/sounds/new-order.wav"));
					alarmPlayer.loop = true;
					alarmPlayer.play();
				}
			});
		},

		stopAlarm() {
			isAlarmActive = false;
			clearInterval(vibrationTimer);
			Vibration.cancel();
			alarmPlayer?.pause();
			// On return from the background, expo-audio resumes a player even if it was paused since.
			alarmPlayer?.remove();
			alarmPlayer?.release();
			alarmPlayer = undefined;
		},

		playCancellationAlert() {
			vibrateOnce();
			runWithAudioMode(async () => {
				cancellationPlayer ??= createAudioPlayer(
					require("../../../assets/sounds/cancellation.wav"),
				);
				await cancellationPlayer.seekTo(0);
				cancellationPlayer.play();
			});
		},
	};
}

function vibrateOnce() {
	Vibration.vibrate(VIBRATION_DURATION_MS);
}

// The system can refuse the audio session, as during a phone call. The vibration still alerts.
function runWithAudioMode(playSound) {
	setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
		.then(playSound)
		.catch((error) => console.warn(`alert playback failed: ${error.message}`));
}
