import { screen, waitFor } from "@testing-library/react-native";

import QueueEntryLine from "../../../src/components/queue/QueueEntryLine";
import { buildQueueEntry } from "../../factories/merchantQueue";
import { renderQueue } from "../../support/renderQueue";

jest.mock("../../../src/components/queue/QueueEntryLine", () => jest.fn(() => null));

test("a timer tick doesn't re-render the entry's lines", async () => {
	await renderQueue([buildQueueEntry()]);
	const initialLabel = screen.getByText(/waiting/).props.children;
	QueueEntryLine.mockClear();

	await waitFor(() => expect(screen.getByText(/waiting/)).not.toHaveTextContent(initialLabel));

	expect(QueueEntryLine).not.toHaveBeenCalled();
});
