/** The pushes that fire `PushService.onReady`, and for which the app shows its own toast. */
export const READY_PUSH_TYPES = ["order_ready", "run_ready", "run_collected"];
