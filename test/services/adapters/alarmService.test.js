import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import { createAlarmService } from "../../../src/services/adapters/alarmService";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	player = {
		play: jest.fn(),
		pause: jest.fn(),
		seekTo: jest.fn(),
		remove: jest.fn(),
		release: jest.fn(),
	};
	createAudioPlayer.mockReturnValue(player);
	setAudioModeAsync.mockResolvedValue();
	jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
	jest.spyOn(Vibration, "cancel").mockImplementation(() => {});
});

function flushPromises() {
	return jest.advanceTimersByTimeAsync(0);
}

test("startAlarm loops the sound", async () => {
	createAlarmService().startAlarm();
	await flushPromises();

	expect(player.loop).toBe(true);
	expect(player.play).toHaveBeenCalledTimes(1);
});

test("startAlarm starts a new vibration every 2 seconds", () => {
	createAlarmService().startAlarm();

	jest.advanceTimersByTime(4_000);

	expect(Vibration.vibrate).toHaveBeenCalledTimes(3);
});

test("stopAlarm ends the vibrations", () => {
	const alarmService = createAlarmService();
	alarmService.startAlarm();

	alarmService.stopAlarm();
	jest.advanceTimersByTime(4_000);

	expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test("stopAlarm pauses and removes the player", async () => {
	const alarmService = createAlarmService();
	alarmService.startAlarm();
	await flushPromises();

	alarmService.stopAlarm();

	expect(player.pause).toHaveBeenCalled();
	expect(player.remove).toHaveBeenCalled();
});

test("stopAlarm prevents a sound that has not started yet", async () => {
	const alarmService = createAlarmService();
	alarmService.startAlarm();

	alarmService.stopAlarm();
	await flushPromises();

	expect(player.play).not.toHaveBeenCalled();
});

test("playCancellationAlert plays its sound from the start", async () => {
	createAlarmService().playCancellationAlert();
	await flushPromises();

	expect(player.seekTo).toHaveBeenCalledWith(0);
	expect(player.play).toHaveBeenCalledTimes(1);
});
