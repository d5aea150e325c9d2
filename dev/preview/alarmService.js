/**
 * Records its state in `window.swingbyAlarm` for tests, and plays nothing: browsers block sound
 * that no user gesture started.
 * @returns {import("../../src/services/adapters/alarmService").AlarmService}
 */
export function createAlarmService() {
	const state = { isActive: false, cancellationAlertCount: 0 };
	window.swingbyAlarm = state;

	return {
		startAlarm() {
			state.isActive = true;
		},
		stopAlarm() {
			state.isActive = false;
		},
		playCancellationAlert() {
			state.cancellationAlertCount += 1;
		},
	};
}
