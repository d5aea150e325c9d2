import { buildGeocodeResult, buildSavedPlace } from "../../../factories/places";
import { createList } from "../responses";

export const createState = () => ({
	savedPlaces: [buildSavedPlace()],
	geocodeResults: [buildGeocodeResult()],
	reverseGeocodeResults: [],
});

export const routes = {
	"GET /geocode": ({ state }) => createList(state.geocodeResults),
	"GET /geocode/reverse": ({ state }) => createList(state.reverseGeocodeResults),
	"GET /account/places": ({ state }) => createList(state.savedPlaces),
	"PUT /account/places/{kind}": ({ state, params: { kind }, body }) => {
		const savedPlace = buildSavedPlace({ ...body, kind, label: body.label ?? kind });
		deletePlace(state, kind);
		state.savedPlaces.push(savedPlace);
		return savedPlace;
	},
	"DELETE /account/places/{kind}": ({ state, params }) => deletePlace(state, params.kind),
};

function deletePlace(state, kind) {
	state.savedPlaces = state.savedPlaces.filter((savedPlace) => savedPlace.kind !== kind);
}
