import type { IncomingMessage, ServerResponse } from "node:http";

import { loadConfig, mergeConfig, runServer } from "metro";
import serveStatic from "serve-static";

const HOST = "127.0.0.1";
const PORT = Number(process.env.PORT ?? 8090);
const IS_PRODUCTION = process.env.NODE_ENV === "production";
const BUNDLE_PATH = `/dev/index.bundle?platform=web&dev=${!IS_PRODUCTION}&minify=${IS_PRODUCTION}`;

const STATIC_DIRECTORIES = [
  "dev/public",
  "android/app/src/main/assets/fonts",
  "node_modules/@react-native-vector-icons/material-design-icons/fonts",
];

function redirectToBundle(request: IncomingMessage, response: ServerResponse, next: () => void) {
  if (request.url === "/app.js") response.writeHead(302, { location: BUNDLE_PATH }).end();
  else next();
}

async function startPreviewServer(): Promise<void> {
  const config = await mergeConfig(await loadConfig(), {
    server: { port: PORT },
    reporter: {
      update(event) {
        if (event.type === "bundling_error") console.error(event.error.message);
      },
    },
    resolver: {
      platforms: ["web"],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false, mainFields: ["browser", "module", "main"] },
          moduleName === "react-native" ? "react-native-web" : moduleName,
          platform,
        ),
    },
    transformer: {
      babelTransformerPath: require.resolve("./webTransformer.js"),
      assetRegistryPath: "react-native-web/dist/modules/AssetRegistry",
    },
  });

  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [
      redirectToBundle,
      ...STATIC_DIRECTORIES.map((directory) => serveStatic(directory)),
    ],
  });

  const origin = `http://${HOST}:${PORT}`;
  console.log(`Dotling preview: ${origin}\nWith sample data: ${origin}/?sample=1\nBuilding…`);
  const response = await fetch(origin + BUNDLE_PATH);
  console.log(response.ok ? "Ready." : `The build failed with status ${response.status}.`);
}

startPreviewServer();
