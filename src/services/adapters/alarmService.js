import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

// Alternating pauses and vibrations, in milliseconds. iOS reads every value as a pause.
const ALARM_VIBRATION_PATTERN = [0, 600, 1_400];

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
	let isAlarmActive = false;

	return {
		startAlarm() {
			if (isAlarmActive) {
				return;
			}
			isAlarmActive = true;
			Vibration.vibrate(ALARM_VIBRATION_PATTERN, true);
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
			Vibration.cancel();
			alarmPlayer?.pause();
			// On return from the background, expo-audio resumes a player even if it was paused since.
			alarmPlayer?.remove();
			alarmPlayer?.release();
			alarmPlayer = undefined;
		},

		playCancellationAlert() {
			// On Android, a new vibration would end the alarm's repeating one.
			if (!isAlarmActive) {
				Vibration.vibrate();
			}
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

// The system can refuse the audio session, as during a phone call. The vibration still alerts.
function runWithAudioMode(playSound) {
	setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
		.then(playSound)
		.catch((error) => console.warn(`alert playback failed: ${error.message}`));
}
