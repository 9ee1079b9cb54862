const DEV_SERVER_PORT = 8000;

/** The dev server runs on the machine that serves the bundle, unless the environment names one. */
export const getServerUrl = (bundlerHostname) =>
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:${DEV_SERVER_PORT}`;
