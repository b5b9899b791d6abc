// The server's address is compiled into a release, so a build without it must not succeed.
export default ({ config }) => {
  if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? "")) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to your server's address, such as https://safety.example.com",
    );
  }
  return { ...config, plugins: ["./plugins/withoutDevLauncher.cjs", ...config.plugins] };
};
