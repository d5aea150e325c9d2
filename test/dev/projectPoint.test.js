import { projectPoint, unprojectPoint } from "../../dev/preview/projectPoint";

test("projectPoint maps equal distances north and east to equal pixel offsets", () => {
	const region = { latitude: 60, longitude: 10, latitudeDelta: 0.04, longitudeDelta: 0.04 };

	const position = projectPoint({ lat: 60.01, lng: 10.02 }, region, { width: 400, height: 200 });

	expect(position).toEqual({ left: expect.closeTo(200 + 50), top: expect.closeTo(100 - 50) });
});

test("unprojectPoint returns the point at a pixel position", () => {
	const region = { latitude: 60, longitude: 10, latitudeDelta: 0.04, longitudeDelta: 0.04 };

	const point = unprojectPoint({ left: 250, top: 50 }, region, { width: 400, height: 200 });

	expect(point).toEqual({ lat: expect.closeTo(60.01, 6), lng: expect.closeTo(10.02, 6) });
});
