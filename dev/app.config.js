import release from "@handrail/mobile/app.json" with { type: "json" };

// The release's paths are relative to its own folder.
const shared = JSON.parse(JSON.stringify(release.expo).replaceAll('"./', '"../mobile/'));

export default {
  ...shared,
  name: "Handrail dev",
  platforms: [...shared.platforms, "web"],
  ios: { ...shared.ios, bundleIdentifier: `${shared.ios.bundleIdentifier}.dev` },
  android: { ...shared.android, package: `${shared.android.package}.dev` },
};
