import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";

import openApiDocument from "../../../server/openapi.json";

const JSON_SCHEMA_POINTER = "content/application~1json/schema";

const bodyValidator = createValidator({ coerceTypes: false });
const parameterValidator = createValidator({ coerceTypes: "array" });

/** The operations of openapi.json. A literal path precedes a parameterized one that also matches. */
const OPERATIONS = Object.entries(openApiDocument.paths)
	.flatMap(([path, pathItem]) =>
		Object.entries(pathItem).map(([method, definition]) =>
			createOperation(method, path, definition),
		),
	)
	.sort((first, second) => first.pathParameterCount - second.pathParameterCount);

export const CONTRACT_ROUTES = OPERATIONS.map((operation) => operation.route);

export function findOperation(method, pathname) {
	const operation = OPERATIONS.find(({ pattern }) => pattern.test(`${method} ${pathname}`));
	if (!operation) {
		throw new Error(`openapi.json has no operation for ${method} ${pathname}`);
	}
	return { operation, params: { ...operation.pattern.exec(`${method} ${pathname}`).groups } };
}

export function validateRequest({ route, pointer, definition }, { params, query, body }) {
	const parameters = definition.parameters ?? [];
	const unknownName = Object.keys(query).find(
		(key) => !parameters.some(({ name }) => name === key),
	);
	if (unknownName) {
		throw new Error(`${route} has no query parameter ${unknownName}`);
	}

	const values = { ...params, ...query };
	parameters.forEach(({ name, required }, index) => {
		if (required || name in values) {
			const schemaPointer = `${pointer}/parameters/${index}/schema`;
			validateValue(parameterValidator, schemaPointer, values[name], `${route} parameter ${name}`);
		}
	});

	if (definition.requestBody?.content["application/json"]) {
		const schemaPointer = `${pointer}/requestBody/${JSON_SCHEMA_POINTER}`;
		validateValue(bodyValidator, schemaPointer, body, `${route} request`);
	}
}

export function validateResponse({ route, pointer, definition, successStatus }, body) {
	if (definition.responses[successStatus].content?.["application/json"]) {
		const schemaPointer = `${pointer}/responses/${successStatus}/${JSON_SCHEMA_POINTER}`;
		validateValue(bodyValidator, schemaPointer, body, `${route} response`);
	}
}

function createOperation(method, path, definition) {
	const route = `${method.toUpperCase()} ${path}`;
	return {
		route,
		definition,
		pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
		pathParameterCount: path.split("{").length - 1,
		pointer: `openapi#/paths/${encodeURIComponent(path.replaceAll("/", "~1"))}/${method}`,
		successStatus: Number(Object.keys(definition.responses).find((status) => status[0] === "2")),
	};
}

// Ajv compiles a schema on first use, so a test file pays only for the routes that it calls.
function createValidator({ coerceTypes }) {
	const validator = new Ajv({ allErrors: true, coerceTypes, strict: false, validateSchema: false });
	return addFormats(validator).addSchema(openApiDocument, "openapi");
}

function validateValue(validator, schemaPointer, value, description) {
	if (!validator.validate(schemaPointer, value)) {
		throw new Error(`${description} violates openapi.json: ${validator.errorsText()}`);
	}
}
