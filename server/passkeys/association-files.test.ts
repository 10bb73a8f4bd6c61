import { expect, it } from "vitest";
import { DEV_CONFIG } from "@/dev/server";
import { buildAnonymousApi } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { buildAppleAppSiteAssociation, buildAssetLinks } from "./association-files";

const FINGERPRINT = `${"AB:".repeat(31)}CD`;

const server = await setUpTestServer({
  config: { appId: "com.example.dayleaf", appleTeamId: "ABCDE12345", androidCertFingerprints: [FINGERPRINT] },
});

async function readPublicJson(path: string) {
  return (
    await buildAnonymousApi(server)
      .get(path)
      .expect(200)
      .expect("Content-Type", /^application\/json/)
  ).body;
}

it("associates the iOS app with passkeys and links", async () => {
  expect(await readPublicJson("/.well-known/apple-app-site-association")).toEqual({
    applinks: {
      details: [
        {
          appIDs: ["ABCDE12345.com.example.dayleaf"],
          components: [{ "/": "/b/*" }, { "/": "/invite" }, { "/": "/appointments/*" }],
        },
      ],
    },
    webcredentials: { apps: ["ABCDE12345.com.example.dayleaf"] },
  });
});

it("associates the Android app with passkeys and links", async () => {
  expect(await readPublicJson("/.well-known/assetlinks.json")).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
      target: {
        namespace: "android_app",
        package_name: "com.example.dayleaf",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

it("associates no iOS app without a team id", () => {
  expect(buildAppleAppSiteAssociation({ ...DEV_CONFIG, appleTeamId: undefined })).toEqual({});
});

it("associates no Android app without a fingerprint", () => {
  expect(buildAssetLinks({ ...DEV_CONFIG, androidCertFingerprints: [] })).toEqual([]);
});
