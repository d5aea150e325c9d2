/** The pushes that fire `PushService.onReady`, and for which the app shows its own toast. */
export const READY_PUSH_TYPES = ["order_ready", "run_ready", "run_collected"];

/** The pushes to a restaurant's staff. Their data includes `restaurantId`. */
export const QUEUE_PUSH_TYPES = ["queue_new", "queue_cancelled"];
