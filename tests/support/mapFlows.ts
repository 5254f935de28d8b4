import { screen, waitFor } from "@testing-library/react-native";

import type { UserProfile } from "@/src/domain/company";
import type { Tag } from "@/src/domain/tag";

import { TEST_TIME } from "./builders";
import { getMapProps } from "./fakeMapView";
import { renderApp } from "./renderApp";
import { buildChecklistTemplate, buildTag, buildTagFailure, putTag } from "./scaffoldBuilders";
import { openTab } from "./screenActions";
import { putSiteWithMap } from "./siteMapFixtures";
import { createTestServer, type TestServer } from "./testServer";

export const NEW_POINT = { lat: 29.706, lng: -95.004 };
export const ACTIVE_TAG = buildTag({ lat: 29.705, lng: -95.005, passAt: TEST_TIME });
const TAGS = [
  ACTIVE_TAG,
  buildTag({ id: "tag-2", number: "SC-0002", lat: 29.702, lng: -95.002 }),
  buildTag({
    id: "tag-3",
    number: "SC-0003",
    lat: 29.703,
    lng: -95.003,
    openFailures: [buildTagFailure({ at: TEST_TIME })],
  }),
  buildTag({ id: "tag-4", number: "SC-0004", lat: 29.704, lng: -95.004, isReleased: true }),
];

export const createMapServer = (tags: Tag[] = TAGS) => {
  const server = createTestServer();
  putSiteWithMap(server);
  server.putDocument("checklistTemplates", buildChecklistTemplate());
  tags.forEach((tag) => putTag(server, tag));
  return server;
};

export const openMap = async (user: UserProfile, server: TestServer = createMapServer()) => {
  const app = await renderApp({ server, user });
  await openTab("Map");
  await screen.findByRole("button", { name: /^All \d/ });
  return app;
};

export const listPins = () =>
  getMapProps()
    .pins.map(({ number, state }) => `${number} ${state}`)
    .sort();

export const waitForServerTag = (server: TestServer, fields: Partial<Tag>) =>
  waitFor(() => expect(server.getData("tags", "tag-1")).toMatchObject(fields));
