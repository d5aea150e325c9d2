import { buildUploadOptions } from "../../../src/services/api/buildUploadOptions";
import { createApiClient } from "../../../src/services/api/client";
import { buildCompany } from "../../factories/companies";
import { buildPickedFile } from "../../factories/files";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";

const UPLOAD_PATH = "/companies/{company_id}/roster-preview";

test("buildUploadOptions sends the file's content in the multipart field file", async () => {
	const api = createInMemoryApi();
	api.overrideRoute(`POST ${UPLOAD_PATH}`, () => ({ emailColumn: "", people: [], rowErrors: [] }));
	const apiClient = createApiClient({ baseUrl: "https://api.swingby.test", fetch: api.fetch });

	await apiClient.POST(UPLOAD_PATH, {
		params: { path: { company_id: buildCompany().id } },
		...buildUploadOptions(buildPickedFile({ text: "jon@example.com" })),
	});

	const [{ body }] = api.getRequests(`POST ${UPLOAD_PATH}`);
	expect(await body.file.text()).toBe("jon@example.com");
});
