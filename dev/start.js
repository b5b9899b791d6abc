// npm run dev
import concurrently from "concurrently";
import { DATABASE_URL, onPostgres } from "./postgres.js";
import { settings } from "./settings.js";

async function createDatabaseIfMissing(client) {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
}

try {
  await onPostgres(createDatabaseIfMissing);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const api =
  "nodemon --quiet --no-stdin --watch server/src --watch server/migrations --watch core --ext js,json,sql";
const metro = `expo start dev --dev-client --port ${settings.metroPort} ${process.env.HOST ? "--lan" : "--localhost"}`;

const { result } = concurrently(
  [
    { command: `${api} --exec "node --import ./dev/babel/register.js" dev/api.js` },
    // Handrail uses none of Expo's hosted services, so Metro has no need to call them.
    {
      command: metro,
      env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_PUBLIC_API_PORT: settings.port },
    },
  ],
  { raw: true, killOthersOn: ["success", "failure"] },
);
result.catch(() => process.exit(1));
