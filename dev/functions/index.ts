import { getUrl, LOOPBACK_HOST } from "@/dev/endpoints";
import { createFakeMediaUrlSigner } from "@/dev/fakes/fakeMediaUrlSigner";
import { createFakePushSender } from "@/dev/fakes/fakePushSender";
import { createFunctions } from "@/functions/src/createFunctions";

// The CLI's discovery process inherits no variables, and it calls no function.
const fakeServicesUrl =
  process.env.FAKE_SERVICES_URL ?? getUrl({ host: LOOPBACK_HOST, portOffset: 0 }, "fakeServices");

module.exports = createFunctions({
  pushSender: createFakePushSender(fakeServicesUrl),
  mediaUrlSigner: createFakeMediaUrlSigner(fakeServicesUrl),
});
