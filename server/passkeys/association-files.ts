import type { ServerConfig } from "@/server/context";

/** The paths that open in the app. Android declares the same ones in `app.config.ts`. */
const APP_LINK_PATHS = ["/b/*", "/invite", "/appointments/*"];

/** Without `appleTeamId` the file associates no app. */
export function buildAppleAppSiteAssociation({ appId, appleTeamId }: ServerConfig): object {
  if (!appleTeamId) return {};
  const appIDs = [`${appleTeamId}.${appId}`];
  return {
    applinks: { details: [{ appIDs, components: APP_LINK_PATHS.map((path) => ({ "/": path })) }] },
    webcredentials: { apps: appIDs },
  };
}

/** Without `androidCertFingerprints` the file associates no app. */
export function buildAssetLinks({ appId, androidCertFingerprints }: ServerConfig): object[] {
  if (androidCertFingerprints.length === 0) return [];
  return [
    {
      relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
      target: { namespace: "android_app", package_name: appId, sha256_cert_fingerprints: androidCertFingerprints },
    },
  ];
}
